import { band, id, launchApp, openLink } from './support/launchApp';
import { MAX_PICTURE_BYTES, PICTURE_TOO_LARGE } from '@roomtone/core';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { network } from 'expo-file-system';
import * as picker from 'expo-image-picker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const [gigId, actId, pictureId] = [id(10), id(11), id(12)];
const photo = { uri: 'file:///app/cache/ImagePicker/a.jpg', mimeType: 'image/jpeg', fileSize: 3e6 };

async function pickForAdvance(assets) {
  const addPhoto = jest.fn(() => '');
  const gig = { id: gigId, bill: [{ id: actId, bandId: band.id, canWrite: true, advance: { photos: [] } }] };
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  network.upload.mockReset().mockRejectedValue(new Error('Offline'));
  await launchApp({
    server: { [`GET /gigs/${gigId}`]: gig, [`PUT /acts/${actId}/photos/${pictureId}`]: addPhoto },
  });
  await screen.findByRole('tab', { name: /^Rehearse/ });
  await openLink(`advance/${gigId}/${actId}/photos`);
  await userEvent.press(await screen.findByRole('button', { name: 'Add photos' }));
  return addPhoto;
}

test('photos come from the system picker as JPEG, with no permission, and a failed upload can be retried', async () => {
  const addPhoto = await pickForAdvance([photo]);
  const retry = await screen.findByRole('button', { name: 'Retry' });

  const [options] = picker.launchImageLibraryAsync.mock.lastCall;
  expect(options).toMatchObject({
    mediaTypes: ['images'],
    preferredAssetRepresentationMode: 'compatible',
    selectionLimit: 12,
  });
  expect(options.quality).toBeLessThan(1);
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();

  network.upload.mockResolvedValue({ status: 201, body: JSON.stringify({ id: pictureId }) });
  await userEvent.press(retry);
  await waitFor(() => expect(addPhoto).toHaveBeenCalled());
  expect(network.upload).toHaveBeenLastCalledWith(
    photo.uri,
    'https://roomtone.example/media',
    expect.objectContaining({ mimeType: 'image/jpeg', parameters: { workspaceId: band.id } }),
  );
});

test('a picture over the limit is refused before any of it is sent', async () => {
  await pickForAdvance([{ ...photo, fileSize: MAX_PICTURE_BYTES + 1 }]);
  expect(await screen.findByText(PICTURE_TOO_LARGE)).toBeOnTheScreen();
  expect(network.upload).not.toHaveBeenCalled();
});
