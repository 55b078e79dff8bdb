import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useColors, useScheme } from '@/theme/ThemeScope';
import type { MapViewProps } from '../map';

export function PhoneMapView({ pins, region, onPinPress, fallback, style }: MapViewProps) {
  const { brand } = useColors();
  const scheme = useScheme();
  // Google's map ends the app if it is mounted without a key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey) return fallback;

  const movable = Boolean(onPinPress);
  return (
    <MapView
      // Android reads the theme only as the map mounts, and both phones the first region.
      key={[scheme, ...Object.values(region)].join()}
      initialRegion={region}
      userInterfaceStyle={scheme}
      scrollEnabled={movable}
      zoomEnabled={movable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      style={style}
    >
      {pins.map(({ id, name, lat, lng }) => (
        <Marker
          key={id}
          title={name}
          coordinate={{ latitude: lat, longitude: lng }}
          pinColor={brand}
          onPress={() => onPinPress?.(id)}
        />
      ))}
    </MapView>
  );
}
