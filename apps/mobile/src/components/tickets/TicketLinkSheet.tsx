import * as Clipboard from 'expo-clipboard';
import { Linking, Share } from 'react-native';
import { MenuSheet } from '@/components/common';
import type { SheetControl } from '@/hooks/useSheet';
import { showToast } from '@/stores/toastStore';

export function TicketLinkSheet({ url, ...sheet }: SheetControl['props'] & { url: string }) {
  return (
    <MenuSheet
      title="Ticket page"
      caption="Buyers need no account."
      items={[
        { title: 'Open the page', icon: 'open-outline', onPress: () => Linking.openURL(url) },
        {
          title: 'Copy link',
          icon: 'copy-outline',
          onPress: () => Clipboard.setStringAsync(url).then(() => showToast('Link copied')),
        },
        { title: 'Send to…', icon: 'share-outline', onPress: () => Share.share({ message: url }) },
      ]}
      {...sheet}
    />
  );
}
