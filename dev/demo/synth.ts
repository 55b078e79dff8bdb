export const SAMPLE_RATE = 22_050;

export interface Tune {
  bpm: number;
  /** Major and minor chords, one a bar: "G D Em C". */
  chords: string;
}

const NOTES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
const hertz = (midiNote: number) => 440 * 2 ** ((midiNote - 69) / 12);

/** The same numbers from 0 to 1 for the same seed. */
export function randomFrom(seed: number): () => number {
  let state = seed * 7919 + 1;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** A stretch of sound, and instruments that play onto it. */
class Tape {
  readonly samples: Float32Array;

  constructor(
    seconds: number,
    private readonly random: () => number,
  ) {
    this.samples = new Float32Array(Math.ceil(seconds * SAMPLE_RATE));
  }

  /** Noise circling in a string's length, dulled a little each time round. */
  pluck(atSec: number, note: number, volume: number, seconds = 1.2) {
    const string = Float32Array.from(
      { length: Math.round(SAMPLE_RATE / hertz(note) + 0.5) },
      () => this.random() - 0.5,
    );
    this.add(atSec, seconds, (time, index) => {
      const [here = 0, next = 0] = [string[index % string.length], string[(index + 1) % string.length]];
      string[index % string.length] = (here + next) * 0.498;
      return here * volume * (1 - time / seconds);
    });
  }

  bass(atSec: number, note: number, volume: number) {
    const turn = 2 * Math.PI * hertz(note);
    this.add(
      atSec,
      0.5,
      (time) => (Math.sin(turn * time) + Math.sin(2 * turn * time) / 2) * volume * (1 - 2 * time),
    );
  }

  kick(atSec: number, volume: number) {
    this.add(atSec, 0.2, (time) => Math.sin(180 * Math.sqrt(time)) * volume * (1 - 5 * time));
  }

  hiss(atSec: number, seconds: number, volume: number) {
    this.add(atSec, seconds, (time) => (this.random() - 0.5) * volume * (1 - time / seconds) ** 2);
  }

  private add(atSec: number, seconds: number, sampleAt: (time: number, index: number) => number) {
    const part = this.samples.subarray(
      Math.round(atSec * SAMPLE_RATE),
      Math.round((atSec + seconds) * SAMPLE_RATE),
    );
    for (let index = 0; index < part.length; index++)
      part[index] = (part[index] ?? 0) + sampleAt(index / SAMPLE_RATE, index);
  }
}

/** Guitar, bass and drums playing a tune for about so many seconds: a picked opening, then verses and louder choruses. */
export function play({ bpm, chords }: Tune, seconds: number, seed: number): Float32Array {
  const random = randomFrom(seed);
  const eighth = 30 / bpm;
  const bars = Math.max(3, Math.round((seconds - 2) / (8 * eighth)));
  const tape = new Tape(bars * 8 * eighth + 2, random);
  const shapes = chords.split(' ').map((chord) => {
    const root = 48 + NOTES.indexOf(chord.replace('m', ''));
    return [0, 7, 12, chord.endsWith('m') ? 15 : 16].map((step) => root + step);
  });

  for (let step = 0; step <= bars * 8; step++) {
    const [bar, beat, at] = [Math.floor(step / 8), step % 8, step * eighth];
    const notes = shapes[bar === bars ? 0 : bar % shapes.length] ?? [];
    const chorus = bar % 8 >= 4 || bar === bars;
    const force = (chorus ? 1 : 0.6) * (0.8 + 0.3 * random());
    if (chorus && beat % 3 === 0)
      notes.forEach((note, order) => tape.pluck(at + order * 0.012, note, 0.3 * force, 1.9));
    else tape.pluck(at, (notes[beat % 4] ?? 0) + (chorus ? 12 : 0), 0.45);
    if (bar < 1) continue;
    if (beat % 2 === 0) tape.bass(at, (notes[0] ?? 0) - 12, 0.12 * force);
    if (beat % 4 === 0) tape.kick(at, 0.25 * force);
    if (beat % 4 === 2) tape.hiss(at, 0.18, 0.4 * force);
    else tape.hiss(at, 0.04, 0.12 * force);
  }
  return tape.samples;
}

/** The room between songs: a little noise, and someone checking their tuning. */
export function pause(seconds: number, seed: number): Float32Array {
  const random = randomFrom(seed);
  const tape = new Tape(seconds, random);
  tape.hiss(0, seconds * 4, 0.004);
  for (let at = 1; at < seconds - 2; at += 0.6 + 2 * random())
    tape.pluck(at, 45 + 5 * Math.floor(4 * random()), 0.15);
  return tape.samples;
}
