import type { SetList } from '@roomtone/core';
import { openURL } from 'expo-linking';
import { View } from 'react-native';
import { Button, IconButton, SwitchRow, Text } from '@/components/common';
import { copyText } from '@/services/clipboard';
import { switchShareLink } from '@/services/sets/setEdits';
import { confirm } from '@/stores/confirmStore';

const TURN_OFF = {
  title: 'Turn this link off?',
  message: 'It stops working for everyone who has it. Sharing again makes a new link.',
  action: 'Turn off',
  destructive: true,
};

export function ShareLink({ set }: { set: SetList }) {
  const { shareUrl } = set;

  async function turn(on: boolean) {
    if (on || (await confirm(TURN_OFF))) await switchShareLink(set, on);
  }

  return (
    <View className="-mt-2 gap-2">
      <SwitchRow
        icon="link-outline"
        title="Share link"
        caption="Anyone with it can read the list and charts. No recordings."
        on={shareUrl !== null}
        onChange={turn}
      />
      {shareUrl !== null && (
        <>
          <View className="flex-row items-center rounded-field bg-faint pl-3.5">
            <Text selectable variant="caption" color="muted" numberOfLines={1} className="flex-1">
              {shareUrl}
            </Text>
            <IconButton
              icon="open-outline"
              label="Open link"
              ground="none"
              onPress={() => openURL(shareUrl)}
            />
          </View>
          <Button
            icon="copy-outline"
            label="Copy link"
            className="mt-1"
            onPress={() => copyText(shareUrl, 'Link')}
          />
        </>
      )}
    </View>
  );
}
