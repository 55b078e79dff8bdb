import { useIsFocused } from '@react-navigation/native';
import { OPEN_MIC_KIND_LABELS } from '@roomtone/core';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Loaded } from '@/components/common';
import { BackHeader, Page, useFootroom } from '@/components/layout';
import { OpenMicHero } from '@/components/openMics/OpenMicHero';
import { OpenMicMenu } from '@/components/openMics/OpenMicMenu';
import { RunningOrder } from '@/components/openMics/RunningOrder';
import { SignupLock } from '@/components/openMics/SignupLock';
import { useOpenMic } from '@/hooks/useOpenMics';
import { useVenue } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';

export function OpenMicScreen({ route }: ScreenProps<'OpenMic'>) {
  const query = useOpenMic(useVenue().id, route.params.openMicId, { watch: useIsFocused() });
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const footroom = useFootroom();
  return (
    <Page
      header={
        <BackHeader title={query.data && OPEN_MIC_KIND_LABELS[query.data.kind]}>
          {query.data && <OpenMicMenu night={query.data} />}
        </BackHeader>
      }
    >
      <Animated.ScrollView ref={scrollRef} showsVerticalScrollIndicator={false}>
        <View className="gap-4 px-gutter pt-1" style={{ paddingBottom: footroom }}>
          <Loaded query={query}>
            {(night) => (
              <>
                <OpenMicHero night={night} />
                <SignupLock night={night} />
                <RunningOrder night={night} scrollRef={scrollRef} />
              </>
            )}
          </Loaded>
        </View>
      </Animated.ScrollView>
    </Page>
  );
}
