import { OpenMicEditorScreen } from '@/screens/app/openMics/OpenMicEditorScreen';
import { OpenMicScreen } from '@/screens/app/openMics/OpenMicScreen';
import type { ScreenTable } from '../screenTable';

export type OpenMicRoutes = {
  OpenMic: { openMicId: string };
  /** Without a night, it starts a new one. */
  OpenMicEditor: { openMicId?: string } | undefined;
};

export const openMicScreens: ScreenTable<OpenMicRoutes> = {
  OpenMic: { component: OpenMicScreen, path: 'open-mic/:openMicId', needs: 'venue' },
  OpenMicEditor: {
    component: OpenMicEditorScreen,
    path: 'open-mic-editor/:openMicId?',
    needs: 'venue',
    hidesDock: true,
  },
};
