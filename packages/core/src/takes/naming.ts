import { safeFileName } from '../common/text';
import type { Take } from './take';

type Named = Pick<Take, 'song' | 'name' | 'number'>;

/** A take's first line: its song, or else its own name. */
export const takeTitle = ({ song, name }: Named) => song?.title ?? (name || 'Untitled take');

/** What tells it from the song's other takes: "Take 2", or the name it was given. */
export const takeLabel = ({ song, name, number }: Named) => (song && name) || `Take ${number}`;

/** "2027-01-05 Harbor Lights - Take 2.mp3" */
export const takeFileName = (take: Named & Pick<Take, 'sessionDate'>) =>
  `${safeFileName(`${take.sessionDate} ${takeTitle(take)} - ${takeLabel(take)}`)}.mp3`;
