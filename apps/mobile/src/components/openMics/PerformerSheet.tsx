import { joinDetails, type OpenMic, type Signup } from '@roomtone/core';
import { Linking, View } from 'react-native';
import { Button, Row, Sheet } from '@/components/common';
import { useRemoveSignup } from '@/hooks/useOpenMics';
import type { SheetControl } from '@/hooks/useSheet';
import { confirm } from '@/stores/confirmStore';
import { slotTime } from './wording';

export function PerformerSheet({ sheet, night }: { sheet: SheetControl<Signup>; night: OpenMic }) {
  const removeSignup = useRemoveSignup(night);
  if (!sheet.subject) return null;
  const { id, place, performerName, email, instrument, songs, withHouseBand } = sheet.subject;

  async function remove() {
    const sure = await confirm({
      title: `Take ${performerName} off the list?`,
      message: `Everyone after them moves up a slot.${email ? ' They get an e-mail.' : ''}`,
      action: 'Take off',
      destructive: true,
    });
    if (!sure) return;
    await removeSignup(id);
    sheet.close();
  }

  return (
    <Sheet
      {...sheet.props}
      title={performerName}
      caption={joinDetails(`Number ${place}`, slotTime(night, place), instrument, !email && 'Walk-in')}
    >
      <View className="-my-2">
        {songs.map((song, at) => (
          <Row key={at} icon="musical-note-outline" title={song} />
        ))}
        {withHouseBand && night.houseBandName !== '' && (
          <Row icon="people-outline" title={`With ${night.houseBandName}`} />
        )}
        {email !== null && (
          <Row icon="mail-outline" title={email} chevron onPress={() => Linking.openURL(`mailto:${email}`)} />
        )}
      </View>
      <Button kind="danger" label="Take off the list" onPress={remove} />
    </Sheet>
  );
}
