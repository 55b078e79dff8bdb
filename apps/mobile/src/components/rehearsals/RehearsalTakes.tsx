import { countOf, sessionDateOf, type Rehearsal, type Take } from '@roomtone/core';
import { EmptyNote, Loaded, RowCard, SectionHeading } from '@/components/common';
import { PlayAllButton } from '@/components/takes/PlayAllButton';
import { TakeMenu } from '@/components/takes/TakeMenu';
import { TakeRow } from '@/components/takes/TakeRow';
import { useSheet } from '@/hooks/useSheet';
import { useSessions } from '@/hooks/useTakes';
import { useBand } from '@/hooks/useWorkspaces';

function Takes({ takes }: { takes: Take[] }) {
  const menu = useSheet<Take>();
  if (!takes.length)
    return (
      <EmptyNote
        icon="mic-outline"
        title="No takes yet"
        message="Whatever is recorded during this rehearsal gathers here."
      />
    );
  return (
    <>
      <SectionHeading title="Recorded here" caption={countOf(takes.length, 'take')}>
        <PlayAllButton takes={takes} />
      </SectionHeading>
      <RowCard>
        {takes.map((take) => (
          <TakeRow key={take.id} take={take} among={takes} onMenu={menu.show} />
        ))}
      </RowCard>
      <TakeMenu menu={menu} />
    </>
  );
}

export function RehearsalTakes({ rehearsal }: { rehearsal: Rehearsal }) {
  const band = useBand();
  const night = useSessions(band.id, { date: sessionDateOf(rehearsal.startsAt, band.timeZone) });
  return (
    <Loaded query={night} rows={3}>
      {([session]) => (
        <Takes takes={session?.takes.filter(({ rehearsalId }) => rehearsalId === rehearsal.id) ?? []} />
      )}
    </Loaded>
  );
}
