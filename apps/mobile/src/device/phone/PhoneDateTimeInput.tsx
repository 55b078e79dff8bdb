import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Button, Modal, Platform, Pressable, View } from 'react-native';
import { useColors, useScheme } from '@/theme/ThemeScope';
import type { DateTimeInputProps } from '../dateTime';

export function PhoneDateTimeInput({ mode, label, value, shown, onChange, children }: DateTimeInputProps) {
  const [open, setOpen] = useState(false);
  const { primary } = useColors();
  const scheme = useScheme();
  const close = () => setOpen(false);

  // The pickers deal in moments. Noon, and a day in mid-January, keep clock changes out of it.
  const picker = {
    mode,
    value: dayjs(mode === 'date' ? `${value}T12:00` : `2024-01-15T${value}`).toDate(),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm')),
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${shown}`}
        className="active:opacity-70"
        onPress={() => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true))}
      >
        {children}
      </Pressable>
      <Modal
        visible={open}
        transparent
        animationType="fade"
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={close}
      >
        <View className="flex-1 items-center justify-center">
          <Pressable accessible={false} className="absolute inset-0 bg-scrim" onPress={close} />
          <View className="rounded-sheet bg-card py-3">
            <DateTimePicker
              {...picker}
              display={mode === 'date' ? 'inline' : 'spinner'}
              accentColor={primary}
              themeVariant={scheme}
            />
            <Button title="Done" color={primary} onPress={close} />
          </View>
        </View>
      </Modal>
    </>
  );
}
