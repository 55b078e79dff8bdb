import { View } from 'react-native';
import { Button, Sheet, Text } from '@/components/common';
import { useConfirmStore } from '@/stores/confirmStore';

/** Shows the question that `confirm` asks. */
export function ConfirmSheet() {
  const { question, answer } = useConfirmStore();
  if (!question) return null;
  return (
    <Sheet open={Boolean(answer)} onClose={() => answer?.(false)} title={question.title}>
      <Text color="muted" className="-mt-2">
        {question.message}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <Button
          kind="soft"
          label={question.cancel ?? 'Cancel'}
          onPress={() => answer?.(false)}
          className="grow"
        />
        <Button
          kind={question.destructive ? 'danger' : 'main'}
          label={question.action}
          onPress={() => answer?.(true)}
          className="grow"
        />
      </View>
    </Sheet>
  );
}
