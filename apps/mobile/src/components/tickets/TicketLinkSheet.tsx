import { Linking, Share } from 'react-native';
import { MenuSheet } from '@/components/common';
import type { SheetControl } from '@/hooks/useSheet';
import { copyText } from '@/services/clipboard';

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
          onPress: () => copyText(url, 'Link'),
        },
        { title: 'Send to…', icon: 'share-outline', onPress: () => Share.share({ message: url }) },
      ]}
      {...sheet}
    />
  );
}
