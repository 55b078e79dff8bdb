import { createServer, serve } from './server';
import { exitWith, productionSetup } from './production';

try {
  const { settings, adapters } = await productionSetup();
  await serve(await createServer(settings, adapters), settings);
  console.log(`Roomtone is listening on ${settings.host}:${settings.port}`);
} catch (error) {
  exitWith(error);
}
