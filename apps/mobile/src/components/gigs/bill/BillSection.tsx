import { useNavigation } from '@react-navigation/native';
import { formatLength, joinDetails, type Act, type Gig } from '@roomtone/core';
import { View } from 'react-native';
import { Button, EmptyNote, SectionHeading, Sheet } from '@/components/common';
import { SortableList } from '@/components/common/SortableList';
import { useBillChanges, useGigSide } from '@/hooks/useGigs';
import { useSheet } from '@/hooks/useSheet';
import { showError } from '@/stores/toastStore';
import { ActCard } from './ActCard';
import { ActForm } from './ActForm';
import { GigSetLists } from './GigSetLists';

export function BillSection({ gig }: { gig: Gig }) {
  const navigation = useNavigation();
  const workspace = useGigSide();
  const { reorder } = useBillChanges(gig.id);
  const sheet = useSheet<Act | undefined>();
  const { bill, isHost } = gig;
  const ownAct = bill.find((act) => act.bandId === workspace.id);
  const minutes = bill.reduce((sum, act) => sum + (act.setMinutes ?? 0), 0);
  const edited = sheet.subject;

  function openAdvance(act: Act) {
    sheet.close();
    navigation.navigate('ActAdvance', { gigId: gig.id, actId: act.id });
  }

  function actionFor(act: Act) {
    if (isHost) return () => sheet.show(act);
    return act.advance ? () => openAdvance(act) : undefined;
  }

  return (
    <>
      <SectionHeading
        title="On the bill"
        caption={joinDetails('Headliner first', minutes && formatLength(minutes * 60))}
      >
        {isHost && (
          <Button small kind="soft" icon="add" label="Add act" onPress={() => sheet.show(undefined)} />
        )}
      </SectionHeading>
      {isHost && bill.length > 1 ? (
        <SortableList
          items={bill}
          keyOf={(act) => act.id}
          nameOf={(act) => act.name}
          onReorder={(acts) => reorder(acts).catch(showError)}
          renderItem={(act, _index, handle) => <ActCard act={act} handle={handle} onPress={actionFor(act)} />}
        />
      ) : (
        <View className="gap-2">
          {bill.map((act) => (
            <ActCard key={act.id} act={act} onPress={actionFor(act)} />
          ))}
          {bill.length === 0 && (
            <EmptyNote
              icon="people-outline"
              title="Nobody yet"
              message="Add any act by name. A band on Roomtone joins when you approve its request."
            />
          )}
        </View>
      )}
      {ownAct && <GigSetLists bandId={workspace.id} act={ownAct} isPlayed={gig.status === 'played'} />}
      <Sheet
        {...sheet.props}
        title={edited?.name ?? 'Add an act'}
        caption={edited?.contactEmail ?? undefined}
      >
        {edited?.advance && (
          <Button
            kind="soft"
            icon="document-text-outline"
            label="Open advance"
            onPress={() => openAdvance(edited)}
          />
        )}
        <ActForm gig={gig} act={edited} onDone={sheet.close} />
      </Sheet>
    </>
  );
}
