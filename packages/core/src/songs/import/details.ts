import { parseSongLength, songInputSchema, type SongInput } from '../song';

/** What a chart says about its song. */
export type SongDetails = Partial<Omit<SongInput, 'body'>>;

const { shape } = songInputSchema;

/** "f# minor" gives "F#m". */
function readKey(text: string): string | undefined {
  const [, letter, sign = '', minor] =
    /^([a-g])([#b]?) ?(m(?:in(?:or)?)?\b)?(?:maj(?:or)?)?(?!\p{L})/iu.exec(text) ?? [];
  return letter && letter.toUpperCase() + sign.toLowerCase() + (minor ? 'm' : '');
}

/** Reads a named detail such as "Tempo" and "112 BPM"; undefined if it is none, or its value makes no sense. */
export function readDetail(name: string, value: string): SongDetails | undefined {
  switch (name.toLowerCase()) {
    case 'title':
    case 'song':
      return { title: value };
    case 'artist':
      return { artist: value };
    case 'key': {
      const keyOverride = readKey(value);
      return keyOverride ? { keyOverride } : undefined;
    }
    case 'tempo':
    case 'bpm': {
      const bpm = shape.bpm.safeParse(Math.round(parseFloat(value))).data;
      return bpm ? { bpm } : undefined;
    }
    case 'duration':
    case 'length': {
      const durationSec = shape.durationSec.safeParse(parseSongLength(value) || Number(value)).data;
      return durationSec ? { durationSec } : undefined;
    }
    default:
      return undefined;
  }
}
