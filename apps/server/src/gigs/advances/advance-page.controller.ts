import { Controller, Delete, Get, Param, Query } from '@nestjs/common';
import { z } from 'zod';
import { Id, Member, Public } from '../../access/rules';
import { signedQuerySchema, type SignedQuery } from '../../common/signer';
import { ReturnsNothing } from '../../http/openapi';
import { WebPage } from '../../http/views';
import { GigsService } from '../gigs.service';
import { HOSTED_GIG } from '../resources';
import { AdvanceLinks } from './advance-links';
import { renderAdvancePage } from './advance-page';

@Controller()
export class AdvancePageController {
  constructor(
    private readonly gigs: GigsService,
    private readonly links: AdvanceLinks,
  ) {}

  @Get('gigs/:id/advance')
  @Public()
  @WebPage()
  async forVenue(@Id() gigId: string, @Query({ schema: signedQuerySchema }) query: SignedQuery) {
    this.links.requireVenues(gigId, query);
    return renderAdvancePage(await this.gigs.withSentAdvances(gigId));
  }

  @Get('advance/:token')
  @Public()
  @WebPage()
  async shared(@Param('token', { schema: z.string().max(100) }) token: string) {
    return renderAdvancePage(await this.gigs.withSentAdvances(await this.links.gigBehind(token)));
  }

  @Delete('gigs/:id/link')
  @Member(HOSTED_GIG)
  @ReturnsNothing()
  revoke(@Id() gigId: string) {
    return this.links.revoke(gigId);
  }
}
