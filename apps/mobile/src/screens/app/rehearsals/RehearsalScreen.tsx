import { hasPassed, isManagerOf } from '@roomtone/core';
import { Loaded } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { Lineup } from '@/components/rehearsals/Lineup';
import { RehearsalActions } from '@/components/rehearsals/RehearsalActions';
import { RehearsalHero } from '@/components/rehearsals/RehearsalHero';
import { RehearsalTakes } from '@/components/rehearsals/RehearsalTakes';
import { useRehearsal } from '@/hooks/useRehearsals';
import { useBand } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';
import { refresh } from '@/services/queryClient';

export function RehearsalScreen({ route }: ScreenProps<'Rehearsal'>) {
  const band = useBand();
  const query = useRehearsal(band.id, route.params.rehearsalId);
  return (
    <Screen header={<BackHeader title="Rehearsal" />} onRefresh={() => refresh([band.id])}>
      <Loaded query={query}>
        {(rehearsal) => (
          <>
            <RehearsalHero rehearsal={rehearsal} />
            {!rehearsal.cancelledAt && (
              <>
                {hasPassed(rehearsal.startsAt, new Date()) ? (
                  <RehearsalTakes rehearsal={rehearsal} />
                ) : (
                  <Lineup rehearsal={rehearsal} />
                )}
                {isManagerOf(band) && <RehearsalActions rehearsal={rehearsal} />}
              </>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
