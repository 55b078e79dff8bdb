import { NestFactory } from '@nestjs/core';
import { AppModule } from './app.module';
import { AdminCommands } from './common/admin-commands';
import { migrate } from './database/migrate';
import { exitWith, productionSetup } from './production';

try {
  const { settings, adapters } = await productionSetup();
  await migrate(settings.databaseUrl);
  const app = await NestFactory.createApplicationContext(AppModule.using(settings, adapters), {
    logger: ['error', 'warn'],
  });
  console.log(await app.get(AdminCommands).run(process.argv.slice(2)));
  await app.close();
} catch (error) {
  exitWith(error);
}
