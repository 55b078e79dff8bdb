import { formatDay, stretchesOfDays, type DaysAwayChange, type MemberAvailability } from '@roomtone/core';
import { Avatar, IconButton, Notice, Row, RowCard } from '@/components/common';
import { useMe } from '@/hooks/useSession';

interface AbsencesProps {
  members: MemberAvailability[];
  onChange: (change: DaysAwayChange) => void;
}

/** Everyone's coming time away, soonest first. */
export function Absences({ members, onChange }: AbsencesProps) {
  const me = useMe();
  const absences = members
    .flatMap((member) => stretchesOfDays(member.daysAway).map((stretch) => ({ member, ...stretch })))
    .sort((a, b) => a.from.localeCompare(b.from));

  if (!absences.length)
    return <Notice tone="good" message="Everyone is around. Tap a day to mark yourself away." />;
  return (
    <RowCard>
      {absences.map(({ member: { id, displayName }, from, to }) => {
        const days =
          from === to ? formatDay(from) : `${formatDay(from, 'brief')} – ${formatDay(to, 'brief')}`;
        const clear = (
          <IconButton
            icon="close"
            label={`Clear ${days}`}
            ground="none"
            color="muted"
            className="-mr-2"
            onPress={() => onChange({ from, to, away: false })}
          />
        );
        return (
          <Row
            key={id + from}
            leading={<Avatar id={id} name={displayName} />}
            title={days}
            caption={id === me.id ? 'You' : displayName}
            action={id === me.id && clear}
          />
        );
      })}
    </RowCard>
  );
}
