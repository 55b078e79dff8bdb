import { useNavigation } from '@react-navigation/native';
import { isManagerOf, type Rehearsal } from '@roomtone/core';
import { View } from 'react-native';
import { Button, EmptyNote, Loaded, Row, RowCard, SectionHeading, Sheet } from '@/components/common';
import { useRehearsals } from '@/hooks/useRehearsals';
import { useSheet } from '@/hooks/useSheet';
import { useBand } from '@/hooks/useWorkspaces';
import { RehearsalForm } from './RehearsalForm';
import { RehearsalRow } from './RehearsalRow';
import { ShowMore } from './ShowMore';
import { useUsualPlan } from './useUsualPlan';
import { foreignZone } from './wording';

const Rows = ({ rehearsals }: { rehearsals: Rehearsal[] }) => (
  <RowCard>
    {rehearsals.map((rehearsal) => (
      <RehearsalRow key={rehearsal.id} rehearsal={rehearsal} />
    ))}
  </RowCard>
);

export function ScheduleSection() {
  const navigation = useNavigation();
  const band = useBand();
  const upcoming = useRehearsals(band.id, 'upcoming');
  const past = useRehearsals(band.id, 'past');
  const usualPlan = useUsualPlan();
  const adding = useSheet();
  const manages = isManagerOf(band);

  const nothingPlanned = (
    <EmptyNote
      icon="calendar-outline"
      title="No rehearsal planned"
      message={
        manages ? 'Add one, or find a time with a poll.' : 'Suggest a few times and let the band vote.'
      }
      action={
        manages
          ? { label: 'Add rehearsal', icon: 'add', onPress: adding.show }
          : { label: 'New poll', icon: 'add', onPress: () => navigation.navigate('NewPoll') }
      }
    />
  );

  return (
    <View className="gap-4">
      <Loaded query={upcoming} rows={3}>
        {(rehearsals) =>
          rehearsals.length ? (
            <>
              <SectionHeading title="Coming up" caption={foreignZone(band)}>
                {manages && (
                  <Button
                    small
                    kind="soft"
                    icon="add"
                    label="Add"
                    aria-label="Add rehearsal"
                    onPress={adding.show}
                  />
                )}
              </SectionHeading>
              <Rows rehearsals={rehearsals} />
              <ShowMore of={upcoming} />
            </>
          ) : (
            nothingPlanned
          )
        }
      </Loaded>
      <RowCard>
        <Row
          icon="airplane-outline"
          title="Days away"
          caption="Mark when you can’t make it"
          chevron
          onPress={() => navigation.navigate('DaysAway')}
        />
      </RowCard>
      {past.data?.length ? (
        <>
          <SectionHeading title="Earlier" />
          <Rows rehearsals={past.data} />
          <ShowMore of={past} />
        </>
      ) : null}
      <Sheet {...adding.props} title="New rehearsal" caption="The band gets an e-mail with a calendar file.">
        <Loaded query={usualPlan}>{(plan) => <RehearsalForm plan={plan} onDone={adding.close} />}</Loaded>
      </Sheet>
    </View>
  );
}
