import { View } from 'react-native';
import { IconButton, Loaded } from '@/components/common';
import { BackHeader, Page } from '@/components/layout';
import { SetEditor } from '@/components/sets/SetEditor';
import { SetMenu } from '@/components/sets/SetMenu';
import { ShareSetSheet } from '@/components/sets/ShareSetSheet';
import { useSet } from '@/hooks/useSet';
import { useSheet } from '@/hooks/useSheet';
import { useBand } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';

export function SetListScreen({ route, navigation }: ScreenProps<'SetList'>) {
  const band = useBand();
  const query = useSet(band.id, route.params.setId);
  const sharing = useSheet();
  const menu = useSheet();
  const header = (
    <BackHeader>
      {query.data && <IconButton icon="share-outline" label="Share or export" onPress={sharing.show} />}
      {query.data && <IconButton icon="ellipsis-horizontal" label="Set list options" onPress={menu.show} />}
    </BackHeader>
  );

  return (
    <Page header={header}>
      <View className={query.data ? 'flex-1' : 'px-gutter'}>
        <Loaded query={query}>
          {(set) => (
            <>
              <SetEditor key={set.id} set={set} />
              <ShareSetSheet {...sharing.props} set={set} bandName={band.name} />
              <SetMenu
                {...menu.props}
                set={set}
                onDuplicated={(setId) => navigation.replace('SetList', { setId })}
                onDeleted={() => navigation.goBack()}
              />
            </>
          )}
        </Loaded>
      </View>
    </Page>
  );
}
