import { launchApp, openLink, venue } from './support/launchApp';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 41.823456, longitude: -71.412345 } })),
}));

const lantern = {
  ...venue,
  city: 'Providence',
  address: '41 Wharf Street',
  lat: 41.8183,
  lng: -71.4012,
  photo: null,
  distanceKm: null,
  takesRequests: true,
};
const drawn = (type) => screen.container.queryAll((element) => element.type === type);

async function openDirectory({ granted, hasAndroidMapsKey }) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Constants.expoConfig.extra = { hasAndroidMapsKey };
  const search = jest.fn(() => ({ items: [lantern], nextCursor: null }));
  await launchApp({ server: { 'GET /directory': search } });
  await screen.findByRole('tab', { name: /^Gigs/ });
  await openLink('gigs/directory');
  await screen.findByText(granted ? 'Nearest first' : 'By name');
  await userEvent.press(screen.getByRole('button', { name: 'Show map' }));
  return search.mock.lastCall[0].params;
}

test('the directory sends only a rough position, and pins its venues on the phone’s map', async () => {
  expect(await openDirectory({ granted: true, hasAndroidMapsKey: true })).toMatchObject({
    lat: 41.82,
    lng: -71.41,
  });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Location.Accuracy.Low });
  expect(drawn('MapView')[0].props.initialRegion).toMatchObject({ latitude: 41.8183, longitude: -71.4012 });
  await fireEvent.press(drawn('Marker')[0]);
  expect(screen.getByText('The Lantern Room')).toBeOnTheScreen();
});

test('with no location and no maps key, Android offers addresses and iOS its own map', async () => {
  expect(await openDirectory({ granted: false, hasAndroidMapsKey: false })).not.toHaveProperty('lat');
  expect(drawn('MapView')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  if (Platform.OS === 'ios') return;
  expect(screen.getByText('41 Wharf Street, Providence')).toBeOnTheScreen();
  await userEvent.press(screen.getByText('Open in maps'));
  expect(Linking.openURL).toHaveBeenCalledWith('geo:0,0?q=41%20Wharf%20Street%2C%20Providence');
});
