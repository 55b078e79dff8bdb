import { View } from 'react-native';
import type { DateTimeInputProps } from '@/device/dateTime';

/** Lays the browser's own input, unseen, over the app's field. */
export function BrowserDateTimeInput({ mode, label, value, onChange, children }: DateTimeInputProps) {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </View>
  );
}
