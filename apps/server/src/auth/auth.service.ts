import {
  GoneException,
  Injectable,
  Logger,
  ServiceUnavailableException,
  type OnModuleInit,
} from '@nestjs/common';
import {
  addSeconds,
  countOf,
  LINK_EXPIRED,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_LINK_MINUTES,
  type Profile,
  type Session,
  type SignInProof,
} from '@roomtone/core';
import type { Caller } from '../access/rules';
import { Clock } from '../common/clock';
import { RateLimits, type RateLimit } from '../common/rate-limits';
import { Signer } from '../common/signer';
import { hashToken, randomCode, randomToken } from '../common/tokens';
import { Database } from '../database/database';
import { Jobs } from '../jobs/jobs';
import { Mail } from '../mail/mail';
import { Settings } from '../settings';
import { AuthRepository } from './auth.repository';
import { signInLetter } from './sign-in.letter';

const LINKS_PER_ADDRESS: RateLimit = { counts: 'sign-in e-mails for this address', max: 5, perMinutes: 15 };
const LINKS_PER_CLIENT: RateLimit = { counts: 'sign-in e-mails from this network', max: 300, perMinutes: 15 };
const TRIES_PER_CLIENT: RateLimit = {
  counts: 'sign-in attempts from this network',
  max: 1000,
  perMinutes: 15,
};

@Injectable()
export class AuthService implements OnModuleInit {
  constructor(
    private readonly repository: AuthRepository,
    private readonly db: Database,
    private readonly mail: Mail,
    private readonly limits: RateLimits,
    private readonly signer: Signer,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  onModuleInit() {
    this.jobs.every('forget-sign-in-links', '3 * * * *', () =>
      this.repository.removeExpiredLinks(this.clock.now()),
    );
  }

  async sendLink(email: string, client: string): Promise<void> {
    await this.limits.spend(LINKS_PER_CLIENT, client);
    await this.limits.spend(LINKS_PER_ADDRESS, email);
    const { token, code } = await this.issueLink(email);
    try {
      await this.mail.sendNow(email, signInLetter(`${this.settings.publicUrl}/sign-in?token=${token}`, code));
    } catch (error) {
      Logger.warn(String(error), 'Sign-in mail');
      throw new ServiceUnavailableException('The e-mail could not be sent. Check the address and try again.');
    }
  }

  async issueLink(email: string): Promise<{ token: string; code: string }> {
    const [token, code] = [randomToken(), randomCode(SIGN_IN_CODE_LENGTH)];
    await this.repository.addLink({
      email,
      tokenHash: hashToken(token),
      // Keyed, since a code is short enough to be guessed from a plain hash.
      codeHash: this.signer.sign(`${email} ${code}`),
      expiresAt: addSeconds(this.clock.now(), SIGN_IN_LINK_MINUTES * 60),
    });
    return { token, code };
  }

  async isLinkLive(token: string): Promise<boolean> {
    return Boolean(await this.repository.findLink(hashToken(token), this.clock.now()));
  }

  async verify(proof: SignInProof, client: string): Promise<Session> {
    await this.limits.spend(TRIES_PER_CLIENT, client);
    const linkHash =
      'token' in proof ? hashToken(proof.token) : await this.linkWithCode(proof.email, proof.code);
    return this.db.transaction(async () => {
      const link = await this.repository.spendLink(linkHash, this.clock.now());
      if (!link) throw new GoneException(LINK_EXPIRED);
      const session = { token: randomToken(), user: await this.repository.findOrAddUser(link.email) };
      await this.repository.addSession(session.user.id, hashToken(session.token));
      return session;
    });
  }

  identify(token: string): Promise<Caller | undefined> {
    return this.repository.findCaller(hashToken(token));
  }

  rename(caller: Caller, { displayName }: Profile) {
    return this.repository.renameUser(caller.id, displayName);
  }

  async signOut(caller: Caller): Promise<void> {
    await this.repository.removeSession(caller.sessionId);
  }

  async signOutEverywhere(caller: Caller): Promise<void> {
    await this.repository.removeSessionsOf(caller.id);
  }

  private async linkWithCode(email: string, code: string): Promise<string> {
    const links = await this.repository.spendCodeTry(email, this.clock.now());
    const match = links.find((link) => this.signer.verify(`${email} ${code}`, link.codeHash));
    if (match) return match.tokenHash;
    const triesLeft = Math.max(0, ...links.map((link) => link.triesLeft));
    throw new GoneException(
      triesLeft ? `That code is not right. ${countOf(triesLeft, 'try', 'tries')} left.` : LINK_EXPIRED,
    );
  }
}
