import { Linking, View } from 'react-native';
import { Button, Card, IconButton, Row } from '@/components/common';
import { useRevokeGigLink } from '@/hooks/useGigs';
import { copyText } from '@/services/clipboard';
import { confirm } from '@/stores/confirmStore';

const REVOKE = {
  title: 'Revoke this link?',
  message: 'It stops working for everyone who has it. Sending again makes a new link.',
  action: 'Revoke link',
  destructive: true,
};

export function PrivateLink({ gigId, url }: { gigId: string; url: string }) {
  const revoke = useRevokeGigLink(gigId);
  const copy = () => copyText(url, 'Link');
  return (
    <Card className="gap-1 px-4 pb-4 pt-1">
      <Row
        icon="link-outline"
        title="Private link"
        caption="Anyone with it can read this advance."
        action={
          <IconButton
            icon="open-outline"
            label="Open link"
            ground="none"
            className="-mr-3"
            onPress={() => Linking.openURL(url)}
          />
        }
      />
      <View className="flex-row gap-3">
        <Button kind="soft" icon="copy-outline" label="Copy link" className="flex-1" onPress={copy} />
        <Button kind="danger" label="Revoke" onPress={async () => (await confirm(REVOKE)) && revoke()} />
      </View>
    </Card>
  );
}
