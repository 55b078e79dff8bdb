import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Icon, Touchable } from '@/components/common';
import type { MapViewProps } from '@/device/map';
import { useColors } from '@/theme/ThemeScope';

const PIN_SIZE = 44;
const BLOCKS = Array.from(
  { length: 14 },
  (_, street) => `M${street * 38} 0l-90 400M0 ${street * 46 - 90}l400 90`,
).join('');

function Streets() {
  const { tint, card, wave } = useColors();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 400"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Rect width={400} height={400} fill={tint} />
      <Path d={BLOCKS} stroke={card} strokeWidth={2.5} />
      <Path d="M330-20C250 90 350 150 270 250S250 370 200 420" fill="none" stroke={wave} strokeWidth={22} />
      <Path d="M-10 290Q190 240 410 110M70-10Q130 200 90 410" fill="none" stroke={card} strokeWidth={8} />
    </Svg>
  );
}

/** Pins in their true places relative to each other, on a drawing of no town in particular. */
export function BrowserMapView({ pins, region, chosenId, onPinPress, style }: MapViewProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const narrowing = Math.cos((latitude * Math.PI) / 180);
  const pointsPerDegree = Math.min(width / (longitudeDelta * narrowing), height / latitudeDelta) || 0;

  return (
    <View style={style} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Streets />
      {pins.map(({ id, name, lat, lng }) => (
        <Touchable
          key={id}
          aria-label={`Pin of ${name}`}
          disabled={!onPinPress}
          onPress={() => onPinPress?.(id)}
          className="absolute h-11 w-11 items-center justify-end"
          style={{
            left: width / 2 + (lng - longitude) * narrowing * pointsPerDegree - PIN_SIZE / 2,
            top: height / 2 - (lat - latitude) * pointsPerDegree - PIN_SIZE,
            zIndex: Number(id === chosenId),
          }}
        >
          <Icon
            name="location"
            size={id === chosenId ? 42 : 32}
            color={id === chosenId ? 'marker' : 'primary'}
          />
        </Touchable>
      ))}
    </View>
  );
}
