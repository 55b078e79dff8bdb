import { SIGNUP_STATE_LABELS, type OpenMic } from '@roomtone/core';
import { View } from 'react-native';
import { Hero, IconButton, Pill, Text } from '@/components/common';
import { useSheet } from '@/hooks/useSheet';
import { QrSheet } from './QrSheet';
import { STATE_TONES, whenOfNight } from './wording';

export function OpenMicHero({ night }: { night: OpenMic }) {
  const qr = useSheet();
  return (
    <Hero className="gap-1">
      <Text color="whiteMuted">{whenOfNight(night)}</Text>
      <Text role="heading" variant="title" color="white" numberOfLines={4}>
        {night.title}
      </Text>
      {night.houseBandName ? <Text color="whiteMuted">House band: {night.houseBandName}</Text> : null}
      <View className="flex-row items-end gap-2">
        <View className="flex-1 flex-row flex-wrap gap-2 pt-2">
          <Pill label={SIGNUP_STATE_LABELS[night.state]} tone={STATE_TONES[night.state]} />
          <Pill label={`${night.taken} of ${night.slotCount}`} tone="glass" icon="people" />
        </View>
        <IconButton icon="qr-code" label="Show QR code" ground="white" onPress={qr.show} />
      </View>
      <QrSheet sheet={qr} night={night} />
    </Hero>
  );
}
