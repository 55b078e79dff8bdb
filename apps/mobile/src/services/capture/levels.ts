import { Platform } from 'react-native';
import type { Level } from '@/stores/recorderStore';

const FLOOR_DB = -60;
const QUIET_DB = -42;
const TOO_LOUD_DB = -1;
/** A verdict holds this long, so that someone playing has time to read it. */
const VERDICT_SEC = 3;

/** Android meters the peak. iOS meters the average, which in a band's sound lies about 10 dB lower. */
export const peakOf = (meteredDb: number) => meteredDb + (Platform.OS === 'android' ? 0 : 10);

/** From 0 to 1. */
export const heightOf = ({ peakDb }: Level) => Math.min(1, Math.max(0, 1 - peakDb / FLOOR_DB)) ** 2;

export function verdictOn(levels: Level[]): 'quiet' | 'good' | 'loud' {
  const since = (levels.at(-1)?.atSec ?? 0) - VERDICT_SEC;
  const loudest = Math.max(...levels.filter(({ atSec }) => atSec >= since).map(({ peakDb }) => peakDb));
  if (loudest >= TOO_LOUD_DB) return 'loud';
  return loudest < QUIET_DB ? 'quiet' : 'good';
}
