import { dayIn, type Rehearsal } from '@roomtone/core';
import { Avatar, Loaded, Pill, Row, RowCard, SectionHeading } from '@/components/common';
import { useAvailability } from '@/hooks/useRehearsals';
import { useBand } from '@/hooks/useWorkspaces';

/** The band, and who of them is away on a rehearsal's day. */
export function Lineup({ rehearsal }: { rehearsal: Rehearsal }) {
  const band = useBand();
  const day = dayIn(rehearsal.startsAt, band.timeZone);
  return (
    <>
      <SectionHeading title="The band" />
      <Loaded query={useAvailability(band.id)} rows={3}>
        {(members) => (
          <RowCard>
            {members.map(({ id, displayName, daysAway }) => (
              <Row
                key={id}
                leading={<Avatar id={id} name={displayName} size={34} />}
                title={displayName}
                trailing={daysAway.includes(day) && <Pill tone="waiting" icon="airplane" label="Away" />}
              />
            ))}
          </RowCard>
        )}
      </Loaded>
    </>
  );
}
