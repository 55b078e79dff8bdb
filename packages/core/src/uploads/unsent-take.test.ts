import fc from 'fast-check';
import { expect, test } from 'vitest';
import { takeUploadSchema } from '../takes/upload';
import { unsentTakeSchema, uploadFieldsOf } from './unsent-take';

const ids = fc.uuid({ version: 4 });
const seconds = fc.nat(10_800_000).map((milliseconds) => milliseconds / 1000);
const songs = fc.option(ids.map((id) => ({ id, title: 'Slow Tide', key: 'Em', bpm: null })));
const takes = fc
  .record({
    id: ids,
    bandId: ids,
    parts: fc.array(fc.record({ startSec: seconds, song: songs }), { minLength: 1 }),
    markTimes: fc.array(seconds),
  })
  .map((take) => ({
    ...take,
    version: 1,
    userId: 'u',
    file: 'a.aac',
    stage: 'queued',
    name: '',
    recordedAt: '2027-01-05T20:00:00.000Z',
  }));

test('every song and mark of a stored take reaches the server', () => {
  fc.assert(
    fc.property(takes, (take) => {
      const stored = unsentTakeSchema.parse(JSON.parse(JSON.stringify(take)));
      const { id, songId, marks } = takeUploadSchema.parse(uploadFieldsOf(stored));
      const ofKind = (kind) => marks.filter((mark) => mark.kind === kind);

      expect(id).toBe(take.id);
      expect([songId, ...ofKind('song').map((mark) => mark.songId)]).toEqual(
        take.parts.map(({ song }) => song?.id),
      );
      expect(ofKind('mark').map((mark) => mark.atSec)).toEqual(take.markTimes);
    }),
  );
});
