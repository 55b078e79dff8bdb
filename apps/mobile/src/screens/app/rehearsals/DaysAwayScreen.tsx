import { Button, Loaded, SectionHeading, Sheet } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { Absences } from '@/components/rehearsals/Absences';
import { DayPicker } from '@/components/rehearsals/DayPicker';
import { TripForm } from '@/components/rehearsals/TripForm';
import { useAvailability } from '@/hooks/useRehearsals';
import { useMe } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useBand } from '@/hooks/useWorkspaces';

export function DaysAwayScreen() {
  const me = useMe();
  const band = useBand();
  const availability = useAvailability(band.id);
  const trip = useSheet();
  const myDays = availability.data?.find(({ id }) => id === me.id)?.daysAway ?? [];

  return (
    <Screen header={<BackHeader title={band.name} />} onRefresh={availability.refetch}>
      <SectionHeading large title="Days away" caption="Tap the days that you can’t make." />
      <Loaded query={availability}>
        {(members) => (
          <>
            <DayPicker
              picked={myDays}
              pickedLabel="You’re away"
              members={members.filter(({ id }) => id !== me.id)}
              onToggle={(day) => availability.change({ from: day, to: day, away: !myDays.includes(day) })}
            />
            <SectionHeading title="Who’s away">
              <Button small kind="soft" icon="airplane" label="Add a trip" onPress={trip.show} />
            </SectionHeading>
            <Absences members={members} onChange={availability.change} />
          </>
        )}
      </Loaded>
      <Sheet {...trip.props} title="Add a trip">
        <TripForm onDone={trip.close} />
      </Sheet>
    </Screen>
  );
}
