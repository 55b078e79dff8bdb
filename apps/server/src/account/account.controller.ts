import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import {
  accountDeletionSchema,
  deletionOutlookSchema,
  preferencesSchema,
  type AccountDeletion,
  type Preferences,
} from '@roomtone/core';
import { Me, SignedIn, type Caller } from '../access/rules';
import { Returns, ReturnsNothing } from '../http/openapi';
import { AccountRepository } from './account.repository';
import { AccountService } from './account.service';

@Controller('me')
export class AccountController {
  constructor(
    private readonly account: AccountService,
    private readonly repository: AccountRepository,
  ) {}

  @Get('preferences')
  @SignedIn()
  @Returns(preferencesSchema)
  preferences(@Me() me: Caller) {
    return this.repository.preferences(me.id);
  }

  @Put('preferences')
  @SignedIn()
  @Returns(preferencesSchema)
  savePreferences(@Me() me: Caller, @Body({ schema: preferencesSchema }) preferences: Preferences) {
    return this.repository.savePreferences(me.id, preferences);
  }

  @Get('deletion')
  @SignedIn()
  @Returns(deletionOutlookSchema)
  deletionOutlook(@Me() me: Caller) {
    return this.account.deletionOutlook(me);
  }

  @Delete()
  @SignedIn()
  @ReturnsNothing()
  remove(@Me() me: Caller, @Body({ schema: accountDeletionSchema }) { email }: AccountDeletion) {
    return this.account.remove(me, email);
  }
}
