/** Semitones above C, from 0 to 11. */
export type Pitch = number;

/** A name for each pitch, from C up. */
export type Spelling = readonly string[];

export const SHARPS: Spelling = 'C C# D D# E F F# G G# A A# B'.split(' ');
export const FLATS: Spelling = 'C Db D Eb E F Gb G Ab A Bb B'.split(' ');

export const toPitch = (semitones: number): Pitch => ((semitones % 12) + 12) % 12;

export const spell = (semitones: number, spelling: Spelling) => spelling[toPitch(semitones)] ?? '';

/** "F♯" becomes "F#". */
export const withPlainSigns = (text: string) => text.replaceAll('♯', '#').replaceAll('♭', 'b');

/** The pitch of the note that starts a name: "Bb", "F#m". */
export function pitchOf(name: string): Pitch {
  const [letter = '', sign] = withPlainSigns(name);
  return toPitch(SHARPS.indexOf(letter) + Number(sign === '#') - Number(sign === 'b'));
}
