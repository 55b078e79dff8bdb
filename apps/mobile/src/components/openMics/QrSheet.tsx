import type { OpenMic } from '@roomtone/core';
import { Linking, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Button, Hero, Loaded, Sheet } from '@/components/common';
import { useQrCode } from '@/hooks/useOpenMics';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import type { SheetControl } from '@/hooks/useSheet';
import { copyText } from '@/services/clipboard';

function QrCode({ night }: { night: OpenMic }) {
  useScreenAwake();
  return (
    <Loaded query={useQrCode(night)}>
      {({ svg }) => (
        <Hero className="items-center">
          <View
            accessible
            role="img"
            aria-label="QR code for the sign-up form"
            className="aspect-square w-full max-w-72 overflow-hidden rounded-card"
          >
            <SvgXml xml={svg} width="100%" height="100%" />
          </View>
        </Hero>
      )}
    </Loaded>
  );
}

export function QrSheet({ sheet, night }: { sheet: SheetControl; night: OpenMic }) {
  return (
    <Sheet {...sheet.props} title="Scan to sign up" caption={night.title}>
      <QrCode night={night} />
      <View className="flex-row gap-3">
        <Button
          kind="soft"
          label="Copy link"
          className="flex-1"
          onPress={() => copyText(night.formUrl, 'Link')}
        />
        <Button
          kind="soft"
          label="Open form"
          className="flex-1"
          onPress={() => Linking.openURL(night.formUrl)}
        />
      </View>
    </Sheet>
  );
}
