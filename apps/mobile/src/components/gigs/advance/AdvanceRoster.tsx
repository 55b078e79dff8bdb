import { useNavigation } from '@react-navigation/native';
import { dayIn, formatDay, nameAdvanceParts, type Act, type Gig } from '@roomtone/core';
import { Linking, useWindowDimensions } from 'react-native';
import { Avatar, EmptyNote, Pill, Row, RowCard, type Tone } from '@/components/common';

function progressOf(
  { advance, bandId }: Act,
  timeZone: string,
): { label: string; tone: Tone; caption: string } {
  if (!advance?.sentAt)
    return bandId
      ? { label: 'Waiting', tone: 'neutral', caption: 'Not sent yet' }
      : { label: 'Fill in', tone: 'primary', caption: 'Not on Roomtone' };
  if (!bandId) return { label: 'Filled in', tone: 'good', caption: 'Not on Roomtone' };
  return advance.changedParts.length
    ? { label: 'Changed', tone: 'waiting', caption: `New ${nameAdvanceParts(advance.changedParts)}` }
    : { label: 'Sent', tone: 'good', caption: formatDay(dayIn(advance.sentAt, timeZone)) };
}

/** Where each act stands with its advance. */
export function AdvanceRoster({ gig }: { gig: Gig }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width / fontScale >= 360;
  const { bill, printUrl } = gig;
  if (!bill.length)
    return (
      <EmptyNote
        icon="people-outline"
        title="No acts yet"
        message="Add an act under Bill, or approve a request for this night."
      />
    );

  return (
    <RowCard>
      {bill.map((act) => {
        const { caption, ...pill } = progressOf(act, gig.timeZone);
        return (
          <Row
            key={act.id}
            leading={hasRoom && <Avatar id={act.bandId ?? act.id} name={act.name} />}
            title={act.name}
            caption={caption}
            trailing={<Pill {...pill} />}
            chevron={act.advance !== null}
            onPress={
              act.advance
                ? () => navigation.navigate('ActAdvance', { gigId: gig.id, actId: act.id })
                : undefined
            }
          />
        );
      })}
      {printUrl !== null && bill.some((act) => act.advanceState !== 'unsent') && (
        <Row
          icon="print-outline"
          title="Printable advance"
          caption="Every act on one page"
          chevron
          role="link"
          onPress={() => Linking.openURL(printUrl)}
        />
      )}
    </RowCard>
  );
}
