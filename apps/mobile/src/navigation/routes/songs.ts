import { SongEditorScreen } from '@/screens/app/songs/SongEditorScreen';
import { SongScreen } from '@/screens/app/songs/SongScreen';
import { SongsScreen } from '@/screens/app/songs/SongsScreen';
import type { ScreenTable } from '../screenTable';

export type SongRoutes = {
  Songs: undefined;
  Song: { songId: string };
  /** Without a song, it starts a new one. */
  SongEditor: { songId?: string } | undefined;
};

export const songScreens: ScreenTable<SongRoutes> = {
  Songs: { component: SongsScreen, tab: 'Songs', needs: 'band' },
  Song: { component: SongScreen, path: 'song/:songId', needs: 'band', hidesDock: true },
  SongEditor: { component: SongEditorScreen, path: 'song-editor/:songId?', needs: 'band', hidesDock: true },
};
