import { Body, Controller, Post, Put } from '@nestjs/common';
import { listingInputSchema, type ListingInput } from '@roomtone/core';
import { VENUE } from '../../access/resources';
import { Id, Member } from '../../access/rules';
import { ReturnsNothing } from '../../http/openapi';
import { ListingsService } from './listings.service';

@Controller('venues/:id/listing')
export class ListingsController {
  constructor(private readonly listings: ListingsService) {}

  @Put()
  @Member(VENUE, 'owner')
  @ReturnsNothing()
  save(@Id() id: string, @Body({ schema: listingInputSchema }) listing: ListingInput) {
    return this.listings.save(id, listing);
  }

  @Post('submit')
  @Member(VENUE, 'owner')
  @ReturnsNothing()
  submit(@Id() id: string) {
    return this.listings.submit(id);
  }

  @Post('withdraw')
  @Member(VENUE, 'owner')
  @ReturnsNothing()
  withdraw(@Id() id: string) {
    return this.listings.withdraw(id);
  }
}
