import { fullAddressOf, type Coordinates, type Listing } from '@roomtone/core';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

/** Where the phone is, or null if the person does not allow the app to know. */
export async function locate(accuracy: 'Low' | 'High'): Promise<Coordinates | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  try {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy[accuracy] });
    // Two decimals are about a kilometre: enough to sort by, and all that the server needs to hear.
    const decimals = accuracy === 'Low' ? 2 : 5;
    return { lat: +coords.latitude.toFixed(decimals), lng: +coords.longitude.toFixed(decimals) };
  } catch (cause) {
    throw new Error('Your location could not be found. Check that location is turned on.', { cause });
  }
}

export type Place = Pick<Listing, 'id' | 'name' | 'address' | 'city' | 'lat' | 'lng'>;

/** Shows a place in the phone's maps app, by its address where it has one: a pin may be only roughly placed. */
export function openInMaps(place: Place): Promise<unknown> {
  const pinOrName = place.lat === null ? `${place.name}, ${place.city}` : `${place.lat},${place.lng}`;
  const query = encodeURIComponent(place.address ? fullAddressOf(place) : pinOrName);
  return Linking.openURL(
    Platform.OS === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?q=${query}`,
  );
}
