import type { ParamListBase } from '@react-navigation/native';
import type { ComponentType } from 'react';

export type TabName = 'Songs' | 'Sets' | 'Rehearse' | 'Gigs' | 'Venue';

export interface ScreenEntry {
  component: ComponentType<never>;
  /** Its part of a link: "song/:songId". A tab's first screen needs none. */
  path?: string;
  /** Makes it that tab's first screen. */
  tab?: TabName;
  /** For a tab's first screen: how many things wait there. */
  useBadge?: () => number | undefined;
  /** Covers the tab bar, sliding in from the side or up from below. Other screens open inside the current tab. */
  cover?: 'side' | 'below';
  /** What it cannot be shown without, besides some band or venue having been picked. */
  needs?: 'band' | 'venue' | 'nothing';
  /** For a screen inside a tab that has a bar of its own where the tab bar would be. */
  hidesDock?: boolean;
  alwaysDark?: boolean;
}

/** One area's screens, by route name. */
export type ScreenTable<Routes extends ParamListBase> = Record<keyof Routes, ScreenEntry>;
