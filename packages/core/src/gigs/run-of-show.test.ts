import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advanceChangesSchema } from './advance';
import { MAX_CUES, readRunOfShow, runOfShowSchema, writeRunOfShow } from './run-of-show';

test.each(['5:00 pm Load in', '5pm load in', ' 5.00 P.M. - Load in ', '05:00PM: Load in', '17:00 – Load in'])(
  '"%s" is a cue at five in the afternoon',
  (line) => {
    expect(readRunOfShow(line)).toEqual({
      cues: [{ time: '17:00', what: expect.stringMatching(/^load in$/i) }],
      notes: '',
    });
  },
);

test.each(['7:30 Doors', '2 amps and a DI', '13 pm Late', 'Park at 5 pm'])('"%s" stays a note', (line) => {
  expect(readRunOfShow(line)).toEqual({ cues: [], notes: line });
});

test('a night is written in order, with the small hours last', () => {
  const cues = [
    { time: '00:30', what: 'Load out' },
    { time: '21:15', what: 'Set' },
    { time: '12:00', what: 'Load in' },
  ];
  expect(writeRunOfShow({ cues, notes: 'Side door' })).toBe(
    '12:00 pm – Load in\n9:15 pm – Set\n12:30 am – Load out\nSide door',
  );
});

test('whatever the editor accepts is stored and read back whole', () => {
  const time = fc
    .date({ min: new Date(0), max: new Date(86_399_000), noInvalidDate: true })
    .map((date) => date.toISOString().slice(11, 16));
  const what = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 40 }),
    fc.string({ maxLength: 160, size: 'max' }),
  );
  const cue = fc
    .record({ time, what })
    .filter((each) => runOfShowSchema.shape.cues.safeParse([each]).success);
  fc.assert(
    fc.property(fc.array(cue, { maxLength: MAX_CUES, size: 'max' }), (cues) => {
      const typed = runOfShowSchema.parse({ cues, notes: 'n'.repeat(2000) });
      const { runOfShow } = advanceChangesSchema.parse({ runOfShow: writeRunOfShow(typed) });
      const read = readRunOfShow(runOfShow);
      expect(read).toEqual({ cues: expect.arrayContaining(typed.cues), notes: typed.notes });
      expect(read.cues).toHaveLength(cues.length);
    }),
  );
});
