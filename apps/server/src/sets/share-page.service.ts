import { Injectable } from '@nestjs/common';
import {
  chartHtml,
  describeSetItem,
  describeSetTotals,
  inSection,
  joinDetails,
  keyInSet,
  setChartOf,
  totalsOfSet,
  type SetChart,
} from '@roomtone/core';
import { SetsRepository } from './sets.repository';

const present = (chart: SetChart, index: number) => ({
  anchor: `song-${index + 1}`,
  section: chart.section,
  number: chart.section === 'main' ? index + 1 : null,
  title: chart.title,
  details: joinDetails(chart.artist, describeSetItem(chart)),
  key: keyInSet(chart),
  chartMarkup: chart.body && chartHtml(chart).markup,
});

@Injectable()
export class SharePageService {
  constructor(private readonly sets: SetsRepository) {}

  /** All that a share link shows, or undefined if no set has that link now. */
  async find(token: string) {
    const shared = await this.sets.findShared(token);
    if (!shared) return undefined;
    const [set, songs] = await Promise.all([this.sets.get(shared.id), this.sets.songsOf(shared.id)]);
    const songsById = new Map(songs.map((song) => [song.id, song]));
    const entries = set.items
      .flatMap((item) => {
        const song = songsById.get(item.songId);
        return song ? setChartOf(item, song) : [];
      })
      .map(present);
    return {
      name: set.name,
      bandName: shared.bandName,
      totals: describeSetTotals(totalsOfSet(set.items)),
      main: inSection(entries, 'main'),
      maybe: inSection(entries, 'maybe'),
      charts: entries.filter((entry) => entry.chartMarkup),
    };
  }
}
