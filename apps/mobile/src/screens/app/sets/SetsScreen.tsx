import { Button, EmptyNote, SectionHeading } from '@/components/common';
import { CardGap, ListScreen, WorkspaceHeader } from '@/components/layout';
import { LatestSetCard, SetCard } from '@/components/sets/SetCards';
import { SetNameSheet } from '@/components/sets/SetNameSheet';
import { useSets } from '@/hooks/useSets';
import { useSheet } from '@/hooks/useSheet';
import { useBand } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';
import { createSet } from '@/services/sets/setEdits';

export function SetsScreen({ navigation }: ScreenProps<'Sets'>) {
  const band = useBand();
  const sets = useSets(band.id);
  const naming = useSheet();
  const create = async (name: string) =>
    navigation.navigate('SetList', { setId: await createSet(band.id, name) });

  return (
    <>
      <ListScreen
        header={<WorkspaceHeader workspace={band} />}
        query={sets}
        items={sets.data}
        top={
          <SectionHeading large title="Set lists">
            {sets.data?.length !== 0 && (
              <Button small kind="soft" icon="add" label="New set" onPress={naming.show} />
            )}
          </SectionHeading>
        }
        empty={
          <EmptyNote
            icon="list"
            title="No set lists yet"
            message="Put songs in order, see how long they run, and take the charts on stage."
            action={{ label: 'Build your first set', icon: 'add', onPress: naming.show }}
          />
        }
        keyExtractor={(set) => set.id}
        getItemType={(_, index) => (index ? 'set' : 'latest')}
        renderItem={({ item, index }) => (index ? <SetCard set={item} /> : <LatestSetCard set={item} />)}
        ItemSeparatorComponent={CardGap}
      />
      <SetNameSheet {...naming.props} title="New set list" action="Create" onSave={create} />
    </>
  );
}
