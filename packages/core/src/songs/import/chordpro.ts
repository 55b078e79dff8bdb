import { headingOf } from '../marks';
import { readDetail, type SongDetails } from './details';

/** Without a colon only ChordPro's own names count, so that other words in braces stay lyrics. */
const NAME = '\\w+(?= ?:)|[a-z]+_\\w+|[se]o[cvbtg]|chorus|title|artist|key|tempo|capo|comment|define|colb|np';
const DIRECTIVE = new RegExp(`\\{ ?(?:meta[: ] ?)?(${NAME})(?:[: ]([^{}]*))?\\}`, 'gi');

const SHORT_NAMES = new Map(
  Object.entries({
    t: 'title',
    st: 'subtitle',
    c: 'comment',
    ci: 'comment',
    cb: 'comment',
    soc: 'start_of_chorus',
    sov: 'start_of_verse',
    sob: 'start_of_bridge',
  }),
);

/** Worth a line in the chart. Other directives set fonts, pages and diagrams, or close a section. */
const SHOWN_AS_TYPED = /^(capo|time|key|tempo|duration|composer|lyricist|copyright|album|year)$/;

export const hasDirectives = (text: string) => text.search(DIRECTIVE) >= 0;

export const capitalized = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

function asLabel(text: string): string {
  if (!text || /[[\]]/.test(text)) return text;
  return headingOf(`[${text}]`) ? `[${text}]` : `[*${text}]`;
}

/** The words that stand in the chart for a directive. */
function wordsFor(name: string, value: string): string {
  const section = /^(?:start_of_)?(chorus|verse|bridge)$/.exec(name)?.[1];
  if (section) return value.replace(/^label="(.*)"$/, '$1') || capitalized(section);
  if (/^(comment|highlight|subtitle)/.test(name)) return value;
  return SHOWN_AS_TYPED.test(name) && value ? `${capitalized(name)} ${value}` : '';
}

/** Takes ChordPro's directives out of the lines: as the song's details, or as labels in the chart. */
export function readChordPro(source: string[]): { details: SongDetails; lines: string[] } {
  const details: SongDetails = {};
  const namesArtist = source.some((line) => /\{[^{}]{0,7}artist[: ]/i.test(line));

  function convert(typedName: string, typedValue: string, alone: boolean): string {
    const name = SHORT_NAMES.get(typedName.toLowerCase()) ?? typedName.toLowerCase();
    const value = typedValue.replace(/^[: ]+/, '').trim();
    const detail = readDetail(name === 'subtitle' && !namesArtist ? 'artist' : name, value);
    // A second key or tempo is a change within the song, and stays in the chart.
    if (detail && Object.keys(detail).every((field) => !(field in details))) {
      Object.assign(details, detail);
      return '';
    }
    const words = wordsFor(name, value);
    return alone || !words ? asLabel(words) : `[*${words}]`;
  }

  const lines = source.flatMap((line) => {
    if (line.startsWith('#')) return [];
    const alone = !line.replace(DIRECTIVE, '').trim();
    const converted = line.replace(DIRECTIVE, (_, name: string, value?: string) =>
      convert(name, value ?? '', alone),
    );
    return line && !converted.trim() ? [] : converted;
  });
  return { details, lines };
}
