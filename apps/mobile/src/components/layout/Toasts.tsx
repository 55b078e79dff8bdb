import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, Text } from '@/components/common';
import { dismissToast, useToasts, type Toast } from '@/stores/toastStore';
import { column, shadows } from '@/theme/tokens';
import { passThrough } from '@/theme/touch';

const ICONS = {
  good: { name: 'checkmark-circle', color: 'good' },
  bad: { name: 'alert-circle', color: 'bad' },
  neutral: { name: 'information-circle', color: 'primary' },
} as const;

function ToastCard({ id, tone, message, action }: Toast) {
  const stayMs = action || tone !== 'good' ? 8000 : 3000;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dismissToast(id), stayMs);
    return () => clearTimeout(timer);
  }, [id, message, stayMs]);

  function act() {
    dismissToast(id);
    return action?.onPress();
  }

  return (
    <View
      role="status"
      className="flex-row items-center gap-2.5 rounded-card border border-hairline bg-card px-4"
      style={[column, shadows.floating, { pointerEvents: action ? 'auto' : 'none' }]}
    >
      <Icon {...ICONS[tone]} />
      <Text variant="bodyMedium" className="flex-1 py-3" numberOfLines={5}>
        {message}
      </Text>
      {action && <Button small kind="plain" label={action.label} onPress={act} />}
    </View>
  );
}

/** Shows toasts below the header, where neither the keyboard nor the dock can cover them. */
export function Toasts() {
  const toasts = useToasts();
  return (
    <View className="absolute inset-x-4 gap-2" style={[passThrough, { top: useSafeAreaInsets().top + 62 }]}>
      {toasts.map((toast) => (
        <ToastCard key={toast.id} {...toast} />
      ))}
    </View>
  );
}
