import { Module, type DynamicModule } from '@nestjs/common';
import { AccessModule } from './access/access.module';
import { AccountModule } from './account/account.module';
import { adapterProviders, type Adapters } from './adapters';
import { AuthModule } from './auth/auth.module';
import { AdminCommands } from './common/admin-commands';
import { RateLimits } from './common/rate-limits';
import { Signer } from './common/signer';
import { Database } from './database/database';
import { FeedbackModule } from './feedback/feedback.module';
import { GigsModule } from './gigs/gigs.module';
import { HealthController } from './http/health.controller';
import { Jobs } from './jobs/jobs';
import { Mail } from './mail/mail';
import { MembersModule } from './members/members.module';
import { OpenMicsModule } from './open-mics/open-mics.module';
import { RehearsalsModule } from './rehearsals/rehearsals.module';
import { SetsModule } from './sets/sets.module';
import { Settings } from './settings';
import { SongsModule } from './songs/songs.module';
import { TakesModule } from './takes/takes.module';
import { TicketsModule } from './tickets/tickets.module';
import { VenuesModule } from './venues/venues.module';
import { WorkspacesModule } from './workspaces/workspaces.module';

@Module({
  imports: [
    AccessModule,
    AuthModule,
    WorkspacesModule,
    MembersModule,
    AccountModule,
    FeedbackModule,
    SongsModule,
    SetsModule,
    RehearsalsModule,
    TakesModule,
    VenuesModule,
    GigsModule,
    TicketsModule,
    OpenMicsModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  /** Makes the settings, the adapters and the shared services available to every area. */
  static using(settings: Settings, adapters: Adapters): DynamicModule {
    const providers = [
      { provide: Settings, useValue: settings },
      ...adapterProviders(adapters),
      AdminCommands,
      Database,
      Jobs,
      Mail,
      RateLimits,
      Signer,
    ];
    return { module: AppModule, global: true, providers, exports: providers };
  }
}
