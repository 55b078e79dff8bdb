import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import { claimInputSchema, listingClaimSchema, type ClaimInput } from '@roomtone/core';
import { z } from 'zod';
import { VENUE } from '../../access/resources';
import { Id, Me, Member, Public, type Caller } from '../../access/rules';
import { Returns, ReturnsNothing } from '../../http/openapi';
import { render, WebPage } from '../../http/views';
import { ClaimsService } from './claims.service';

const Token = () => Query('token', { schema: z.string().max(200).default('') });

@Controller()
export class ClaimsController {
  constructor(private readonly claims: ClaimsService) {}

  @Put('venues/:id/claim')
  @Member(VENUE, 'owner')
  @Returns(listingClaimSchema)
  claim(@Id() id: string, @Me() me: Caller, @Body({ schema: claimInputSchema }) claim: ClaimInput) {
    return this.claims.claim(id, me, claim);
  }

  @Delete('venues/:id/claim')
  @Member(VENUE, 'owner')
  @ReturnsNothing()
  withdraw(@Id() id: string) {
    return this.claims.withdraw(id);
  }

  /** Opening the mailed link changes nothing, as mail scanners open links too. */
  @Get('claim')
  @Public()
  @WebPage()
  async ask(@Token() token: string) {
    return render('venues/claim', await this.claims.findByLink(token));
  }

  @Post('claim')
  @Public()
  @WebPage()
  async confirm(@Token() token: string) {
    return render('venues/claim', { ...(await this.claims.confirm(token)), confirmed: true });
  }
}
