import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { ASSETS_DIR } from '../paths';

const { resolve } = createRequire(import.meta.url);

/** The styles, scripts and fonts of the public pages, which load nothing from other sites. */
export function serveAssets(app: NestExpressApplication): void {
  app.useStaticAssets(ASSETS_DIR, { prefix: '/assets', maxAge: '5m' });
  for (const family of ['poppins', 'plus-jakarta-sans']) {
    const files = join(dirname(resolve(`@fontsource/${family}`)), 'files');
    app.useStaticAssets(files, { prefix: '/assets/fonts', maxAge: '1y' });
  }
}
