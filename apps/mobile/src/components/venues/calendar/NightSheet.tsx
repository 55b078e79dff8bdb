import { useNavigation } from '@react-navigation/native';
import {
  billTitle,
  formatDay,
  formatTime,
  formatTimeOfDay,
  GIG_STATUS_LABELS,
  joinDetails,
  stateOfNight,
  type CalendarNight,
  type Day,
} from '@roomtone/core';
import { View } from 'react-native';
import { Button, Row, Sheet, SwitchRow } from '@/components/common';
import { useSetNightClosed } from '@/hooks/useVenueCalendar';
import { useVenue } from '@/hooks/useWorkspaces';
import { NIGHT_STATES } from './Legend';

interface NightSheetProps {
  open: boolean;
  onClose: () => void;
  night: CalendarNight | undefined;
  onAddGig: (day: Day) => void;
}

export function NightSheet({ night, onAddGig, ...sheet }: NightSheetProps) {
  const navigation = useNavigation();
  const venue = useVenue();
  const setClosed = useSetNightClosed(venue.id);
  if (!night) return null;

  const { day, closed, show, openMics, requests } = night;
  const leaveFor = (next: () => void) => () => {
    sheet.onClose();
    next();
  };

  return (
    <Sheet {...sheet} title={formatDay(day, 'long')} caption={NIGHT_STATES[stateOfNight(night)].label}>
      <View className="-mt-2">
        {show && (
          <Row
            icon="ticket-outline"
            title={billTitle(show.bill)}
            caption={joinDetails(
              GIG_STATUS_LABELS[show.status],
              show.doorsAt && `Doors ${formatTimeOfDay(show.doorsAt)}`,
            )}
            chevron
            onPress={leaveFor(() => navigation.navigate('Gig', { gigId: show.id }))}
          />
        )}
        {openMics.map(({ id, title, startsAt }) => (
          <Row
            key={id}
            icon="mic-outline"
            title={title}
            caption={`Starts ${formatTime(startsAt, venue.timeZone)}`}
            chevron
            onPress={leaveFor(() => navigation.navigate('OpenMic', { openMicId: id }))}
          />
        ))}
        {requests.map(({ id, actName }) => (
          <Row
            key={id}
            icon="mail-unread-outline"
            title={actName}
            caption="Asks for this night"
            chevron
            onPress={leaveFor(() => navigation.navigate('BookingRequest', { requestId: id }))}
          />
        ))}
        <SwitchRow
          icon={closed ? 'lock-closed-outline' : 'lock-open-outline'}
          title="Open for requests"
          caption={show ? 'Acts may ask to join the bill' : 'Acts may ask for this night'}
          on={!closed}
          onChange={(open) => setClosed({ day, closed: !open })}
        />
      </View>
      {!show && <Button icon="add" label="Add a gig" onPress={leaveFor(() => onAddGig(day))} />}
    </Sheet>
  );
}
