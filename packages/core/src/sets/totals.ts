import { countOf, formatClock, joinDetails } from '../common/format';
import type { SetItem, SetList, SetSection, SetSummary, SetTotals } from './set-list';

export const inSection = <Item extends { section: SetSection }>(items: Item[], section: SetSection) =>
  items.filter((item) => item.section === section);

export function totalsOfSet(items: Pick<SetItem, 'section' | 'durationSec'>[]): SetTotals {
  const main = inSection(items, 'main');
  return {
    mainCount: main.length,
    maybeCount: items.length - main.length,
    durationSec: main.reduce((sum, item) => sum + (item.durationSec ?? 0), 0),
    untimedCount: main.filter((item) => item.durationSec === null).length,
  };
}

export function summaryOfSet({ id, bandId, name, updatedAt, items }: SetList): SetSummary {
  return { id, bandId, name, updatedAt, ...totalsOfSet(items) };
}

/** "4 songs · 17:42 · 1 with no length" */
export function describeSetTotals({ mainCount, durationSec, untimedCount }: SetTotals): string {
  return joinDetails(
    countOf(mainCount, 'song'),
    durationSec > 0 && formatClock(durationSec),
    durationSec > 0 && untimedCount > 0 && `${untimedCount} with no length`,
  );
}

/** "4:08 · 112 BPM" */
export const describeSetItem = ({ durationSec, bpm }: SetItem) =>
  joinDetails(durationSec !== null && formatClock(durationSec), bpm !== null && `${bpm} BPM`);
