import { fullAddressOf, type Coordinates, type Listing } from '@roomtone/core';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { MapPin } from '@/device/map';
import { showToast } from '@/stores/toastStore';

type Accuracy = 'Low' | 'High';

/** Where the phone is, or null if the person does not allow the app to know. */
export async function locate(accuracy: Accuracy): Promise<Coordinates | null> {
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

/** For a button: where location is refused, it points to the phone's settings. */
export async function locateOnRequest(
  accuracy: Accuracy,
  onLocated: (here: Coordinates) => void,
): Promise<void> {
  const here = await locate(accuracy);
  if (here) return onLocated(here);
  showToast('Location is turned off for Roomtone', {
    tone: 'neutral',
    action: { label: 'Settings', onPress: openSettings },
  });
}

type Place = Pick<Listing, 'id' | 'name' | 'address' | 'city' | 'lat' | 'lng'>;

/** A place without coordinates has no pin. */
export const pinsOf = (places: Place[]): MapPin[] =>
  places.flatMap(({ id, name, lat, lng }) => (lat === null || lng === null ? [] : { id, name, lat, lng }));

export function searchInMaps(text: string): Promise<unknown> {
  const query = encodeURIComponent(text);
  return Linking.openURL(
    Platform.OS === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?q=${query}`,
  );
}

/** Goes by the address where there is one, as a pin may be only roughly placed. */
export function openInMaps(place: Place): Promise<unknown> {
  const pinOrName = place.lat === null ? `${place.name}, ${place.city}` : `${place.lat},${place.lng}`;
  return searchInMaps(place.address ? fullAddressOf(place) : pinOrName);
}
