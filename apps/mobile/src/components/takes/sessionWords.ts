import { countOf, formatBytes, formatDay, joinDetails, type Day } from '@roomtone/core';
import { sizeOf } from '@/services/listening/tracks';
import type { KeptSession } from '@/stores/keptStore';

const isThisYear = (date: Day) => date.startsWith(String(new Date().getFullYear()));

/** "Tuesday, Jan 5", or "Tue, Dec 29, 2026" in another year. */
export const sessionTitle = (date: Day) => formatDay(date, isThisYear(date) ? 'long' : 'dated');

export const isWhole = ({ files, takes }: KeptSession) => files.length >= takes.length;

/** "7 takes · 42 MB", or "3 of 7 takes · 42 MB" while it arrives. */
export const keptSummary = (kept: KeptSession) =>
  joinDetails(
    `${isWhole(kept) ? '' : `${kept.files.length} of `}${countOf(kept.takes.length, 'take')}`,
    formatBytes(sizeOf(kept.takes)),
  );
