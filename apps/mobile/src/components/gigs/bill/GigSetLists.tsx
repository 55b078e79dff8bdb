import { useNavigation } from '@react-navigation/native';
import { describeSetTotals, type Act, type AttachedSet } from '@roomtone/core';
import { IconButton, Row, RowCard, SectionHeading } from '@/components/common';
import { SetPickerSheet } from '@/components/sets/SetPickerSheet';
import { useGigSetChanges } from '@/hooks/useAdvance';
import { useSheet } from '@/hooks/useSheet';
import { confirm } from '@/stores/confirmStore';

const confirmForgetting = (set: AttachedSet) =>
  confirm({
    title: `Detach ${set.name}?`,
    message: 'Its songs will no longer count as played at this gig.',
    action: 'Detach',
    destructive: true,
  });

export function GigSetLists({ bandId, act, isPlayed }: { bandId: string; act: Act; isPlayed: boolean }) {
  const navigation = useNavigation();
  const { attach, detach } = useGigSetChanges(act.id);
  const picker = useSheet();

  async function takeOff(set: AttachedSet) {
    if (!isPlayed || (await confirmForgetting(set))) await detach(set.id);
  }

  return (
    <>
      <SectionHeading
        title="Your set lists"
        caption={
          isPlayed
            ? 'Their Main songs are in your play history.'
            : 'Their Main songs count as played after the show.'
        }
      />
      <RowCard>
        {act.setLists.map((set) => (
          <Row
            key={set.id}
            icon="list-outline"
            title={set.name}
            caption={describeSetTotals(set)}
            onPress={() => navigation.navigate('SetList', { setId: set.id })}
            action={
              <IconButton
                icon="close"
                label={`Detach ${set.name}`}
                ground="none"
                color="muted"
                className="-mr-3"
                onPress={() => takeOff(set)}
              />
            }
          />
        ))}
        <Row icon="add-circle-outline" title="Attach a set list" onPress={picker.show} />
      </RowCard>
      <SetPickerSheet {...picker.props} bandId={bandId} onPick={(set) => attach(set.id)} />
    </>
  );
}
