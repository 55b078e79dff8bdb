import { embedCode, EMBEDS, type EmbedKind } from '@roomtone/core';
import { Linking, View } from 'react-native';
import { Button, Card, Loaded, SectionHeading, Text } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { useVenueSettings } from '@/hooks/useVenueSettings';
import { copyText } from '@/services/clipboard';

function EmbedCard({ kind, url, purpose }: { kind: EmbedKind; url: string; purpose: string }) {
  const { title } = EMBEDS[kind];
  const code = embedCode(kind, url);
  return (
    <Card className="gap-3 p-4">
      <SectionHeading title={title} caption={purpose} />
      <View className="rounded-field bg-tint p-3">
        <Text variant="caption" color="primary" selectable>
          {code}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <Button
          kind="soft"
          label="Preview"
          aria-label={`Preview: ${title}`}
          onPress={() => Linking.openURL(url)}
        />
        <Button
          label="Copy code"
          aria-label={`Copy code: ${title}`}
          className="flex-1"
          onPress={() => copyText(code, 'Code')}
        />
      </View>
    </Card>
  );
}

export function EmbedsScreen() {
  return (
    <Screen header={<BackHeader title="Embed codes" />}>
      <Text color="muted">
        Paste a code into an HTML block on your website. It fits any width, and keeps itself up to date.
      </Text>
      <Loaded query={useVenueSettings()} rows={2}>
        {({ embedUrls }) => (
          <>
            <EmbedCard
              kind="booking"
              url={embedUrls.booking}
              purpose="Any act can ask for dates, by your rules, with no account"
            />
            <EmbedCard
              kind="calendar"
              url={embedUrls.calendar}
              purpose="Confirmed shows and open mics. Holds stay private."
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
