import { productionSetup } from '../../../src/production';
import { createServer, serve } from '../../../src/server';
import { adapterAt } from './adapter';

const { settings, adapters } = await productionSetup();
const port = process.env.LOOPBACK_STRIPE_PORT;
await serve(await createServer(settings, { ...adapters, payments: port ? adapterAt(port) : null }), settings);
