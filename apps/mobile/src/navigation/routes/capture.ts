import { RecorderScreen } from '@/screens/app/recorder/RecorderScreen';
import { UploadTakesScreen } from '@/screens/app/recorder/UploadTakesScreen';
import type { ScreenTable } from '../screenTable';

export type CaptureRoutes = {
  Recorder: { songId?: string } | undefined;
  UploadTakes: { songId?: string } | undefined;
};

export const captureScreens: ScreenTable<CaptureRoutes> = {
  Recorder: { component: RecorderScreen, path: 'record', cover: 'below', needs: 'band', alwaysDark: true },
  UploadTakes: { component: UploadTakesScreen, path: 'upload', cover: 'below', needs: 'band' },
};
