import { formatDay, joinDetails } from '@roomtone/core';
import { Loaded, SectionHeading } from '@/components/common';
import { ActAdvance } from '@/components/gigs/advance/ActAdvance';
import { BackHeader, Screen } from '@/components/layout';
import { useActAdvance } from '@/hooks/useAdvance';
import type { ScreenProps } from '@/navigation/routes';

export function ActAdvanceScreen({ route }: ScreenProps<'ActAdvance'>) {
  const query = useActAdvance(route.params);
  return (
    <Screen header={<BackHeader title="Advance" />} onRefresh={query.refetch}>
      <Loaded query={query}>
        {({ gig, act, advance }) => (
          <>
            <SectionHeading
              large
              title={act.name}
              caption={joinDetails(formatDay(gig.date), gig.venueName)}
            />
            <ActAdvance gig={gig} act={act} advance={advance} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
