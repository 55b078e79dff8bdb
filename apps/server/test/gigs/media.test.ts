import { readdir } from 'node:fs/promises';
import { MAX_PICTURE_BYTES, PICTURE_NOT_SUPPORTED, PICTURE_TOO_LARGE } from '@roomtone/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useServer } from '../support/test-server';
import { bookedGig, pictureForm, plainPicture, uploadPicture, writeAdvance } from './support';

const server = useServer();

const describeFile = async (url) => sharp(await server.visitor.get(url)).metadata();
const statusAt = async (url) => (await server.visitor.send('GET', url)).status;

test('a phone’s photo comes back upright, smaller and without its location', async () => {
  const { musician, band } = await bookedGig(server);
  const sideways = await plainPicture(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 49/1 26/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(sideways).metadata()).exif).toBeDefined();

  const { url, thumbnailUrl } = await uploadPicture(musician, band, sideways);
  const files = await Promise.all([url, thumbnailUrl].map(describeFile));
  expect(files.map(({ width, height, exif }) => [width, height, exif])).toEqual([
    [1536, 2048, undefined],
    [480, 640, undefined],
  ]);
});

test('a see-through stage plot gets a white ground', async () => {
  const { musician, band } = await bookedGig(server);
  const clear = await sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } })
    .png()
    .toBuffer();
  const { url } = await uploadPicture(musician, band, clear);
  expect(
    new Set(
      await sharp(await server.visitor.get(url))
        .raw()
        .toBuffer(),
    ),
  ).toEqual(new Set([255]));
});

test('what cannot be taken is refused in words, and leaves no file behind', async () => {
  const { musician, band, venue } = await bookedGig(server);
  const upload = (bytes, owner = band) => musician.send('POST', '/media', pictureForm(owner, bytes));
  const jpeg = await plainPicture(800, 600).jpeg().toBuffer();
  const unreadable = [
    Buffer.from('Not a picture'),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    jpeg.subarray(0, jpeg.length / 2),
  ];
  for (const bytes of unreadable)
    expect(await upload(bytes)).toMatchObject({ status: 415, body: { message: PICTURE_NOT_SUPPORTED } });
  expect(await upload(Buffer.alloc(MAX_PICTURE_BYTES + 1))).toMatchObject({
    status: 413,
    body: { message: PICTURE_TOO_LARGE },
  });
  expect((await upload(jpeg, venue)).status).toBe(403);
  expect(await readdir(server.mediaStore.scratchDir)).toEqual([]);
});

test('a picture’s address is signed and expires', async () => {
  const { musician, band } = await bookedGig(server);
  const { url } = await uploadPicture(musician, band);
  const addresses = [url, url.split('?')[0], url.replace(/expires=\d+&/, '')];
  expect(await Promise.all(addresses.map(statusAt))).toEqual([200, 403, 403]);
  server.clock.advance({ days: 1, minutes: 1 });
  expect(await statusAt(url)).toBe(403);
});

test('the sweep clears pictures that nothing shows, after two days', async () => {
  const { owner, venue, musician, band, actId } = await bookedGig(server);
  const [photo, plot, unused] = await Promise.all([1, 2, 3].map(() => uploadPicture(musician, band)));
  const listed = await uploadPicture(owner, venue);
  await writeAdvance(musician, actId, { photoIds: [photo.id], stagePlotId: plot.id });
  await server.sql('UPDATE venues SET photo_id = $1 WHERE id = $2', [listed.id, venue.id]);

  async function keptAfterSweep() {
    await server.runChore('sweep-pictures');
    const names = (await readdir(server.mediaStore.pathOf('pictures'))).join();
    return [photo, plot, unused, listed].filter(({ id }) => names.includes(id));
  }
  expect(await keptAfterSweep()).toEqual([photo, plot, unused, listed]);
  server.clock.advance({ days: 3 });
  expect(await keptAfterSweep()).toEqual([photo, plot, listed]);
  await server.sql('DELETE FROM bands WHERE id = $1', [band.id]);
  expect(await keptAfterSweep()).toEqual([listed]);
});
