import { Logger, StandardSchemaSerializerInterceptor, StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory, Reflector } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Adapters } from './adapters';
import { AppModule } from './app.module';
import { migrate } from './database/migrate';
import { serveAssets } from './http/assets';
import { ErrorFilter } from './http/error.filter';
import { invalidInput } from './http/errors';
import { serveOpenApi } from './http/openapi';
import { Jobs } from './jobs/jobs';
import type { Settings } from './settings';

/** Long enough for 200 MB on a slow phone connection. */
const REQUEST_TIMEOUT_MS = 2 * 60 * 60 * 1000;
const IDLE_TIMEOUT_MS = 2 * 60 * 1000;
/** Longer than proxies and phones keep a connection, so that they never reuse one as it closes. */
const KEEP_ALIVE_MS = 65_000;

/** Migrates the database and builds the whole server from its settings and adapters. */
export async function createServer(settings: Settings, adapters: Adapters): Promise<NestExpressApplication> {
  await migrate(settings.databaseUrl);
  const app = await NestFactory.create<NestExpressApplication>(AppModule.using(settings, adapters), {
    logger: ['error', 'warn'],
    rawBody: true,
    abortOnError: false,
  });
  app.set('trust proxy', settings.trustedProxies);
  // Each web page states its own content policy: see `WebPage`.
  app.useSecurityHeaders({
    contentSecurityPolicy: false,
    xFrameOptions: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  // Access is by bearer token and never by cookie, so any origin may call.
  app.enableCors({ maxAge: 7200, exposedHeaders: ['Content-Disposition'] });
  app.useBodyParser('json', { limit: '1mb' });
  app.useGlobalPipes(new StandardSchemaValidationPipe({ exceptionFactory: invalidInput }));
  app.useGlobalInterceptors(new StandardSchemaSerializerInterceptor(app.get(Reflector)));
  app.useGlobalFilters(new ErrorFilter());
  serveAssets(app);
  serveOpenApi(app);
  return app;
}

/** Listens and works jobs until SIGTERM or SIGINT, then finishes what is in hand. */
export async function serve(app: NestExpressApplication, address: { port: number; host: string }) {
  // pg-boss records a job's outcome without awaiting it. If the database is away just then, the job
  // expires and runs again, which is no reason to end the process.
  process.on('unhandledRejection', (error) => Logger.error(error));
  app.enableShutdownHooks(['SIGTERM', 'SIGINT']);
  const server = app.getHttpServer();
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  server.timeout = IDLE_TIMEOUT_MS;
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await app.listen(address.port, address.host);
  await app.get(Jobs).startWorking();
}
