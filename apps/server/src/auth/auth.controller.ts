import { Body, Controller, Get, Ip, Patch, Post } from '@nestjs/common';
import {
  linkRequestSchema,
  profileSchema,
  sessionSchema,
  signInProofSchema,
  userSchema,
  type LinkRequest,
  type Profile,
  type SignInProof,
} from '@roomtone/core';
import { Me, Public, SignedIn, type Caller } from '../access/rules';
import { Returns, ReturnsNothing } from '../http/openapi';
import { AuthService } from './auth.service';

@Controller()
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Post('auth/link')
  @Public()
  @ReturnsNothing()
  sendLink(@Body({ schema: linkRequestSchema }) { email }: LinkRequest, @Ip() client: string) {
    return this.auth.sendLink(email, client);
  }

  @Post('auth/verify')
  @Public()
  @Returns(sessionSchema)
  verify(@Body({ schema: signInProofSchema }) proof: SignInProof, @Ip() client: string) {
    return this.auth.verify(proof, client);
  }

  @Post('auth/sign-out')
  @SignedIn()
  @ReturnsNothing()
  signOut(@Me() me: Caller) {
    return this.auth.signOut(me);
  }

  @Post('auth/sign-out-everywhere')
  @SignedIn()
  @ReturnsNothing()
  signOutEverywhere(@Me() me: Caller) {
    return this.auth.signOutEverywhere(me);
  }

  @Get('me')
  @SignedIn()
  @Returns(userSchema)
  me(@Me() me: Caller) {
    return me;
  }

  @Patch('me')
  @SignedIn()
  @Returns(userSchema)
  rename(@Me() me: Caller, @Body({ schema: profileSchema }) profile: Profile) {
    return this.auth.rename(me, profile);
  }
}
