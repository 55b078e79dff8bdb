import { ConflictException, Injectable } from '@nestjs/common';
import { foldText, SIGNUP_STATE_LABELS, type OpenMic, type Signup, type WalkIn } from '@roomtone/core';
import { Access } from '../access/access';
import { Signer } from '../common/signer';
import { Mail } from '../mail/mail';
import { removedLetter, signedUpLetter, type PerformerLetter } from './open-mic.letters';
import { OpenMicsRepository } from './open-mics.repository';
import { SIGNUP, SignupsRepository, type NewSignup } from './signups.repository';

const cancelClaim = (signupId: string) => `cancel signup ${signupId}`;

@Injectable()
export class SignupsService {
  constructor(
    private readonly access: Access,
    private readonly mail: Mail,
    private readonly signer: Signer,
    private readonly nights: OpenMicsRepository,
    private readonly signups: SignupsRepository,
  ) {}

  /** Undefined once it is cancelled. */
  async find(openMicId: string, signupId: string): Promise<Signup | undefined> {
    return (await this.signups.listOf(openMicId)).find(({ id }) => id === signupId);
  }

  /** Gives the next slot, or none if the list is closed or full. A form sent twice gets the slot that it has. */
  signUp(openMicId: string, form: NewSignup): Promise<Signup | undefined> {
    const isSame = ({ email, performerName }: Signup) =>
      email === form.email && foldText(performerName) === foldText(form.performerName);
    return this.nights.changing(openMicId, async (night) => {
      const earlier = (await this.signups.listOf(openMicId)).find(isSame);
      if (earlier || night.state !== 'open') return earlier;
      const signup = await this.addLast(night, form);
      await this.tell(night, signup, signedUpLetter);
      return signup;
    });
  }

  /** The lock does not bind the host, but the number of slots does. */
  addWalkIn(openMicId: string, walkIn: WalkIn): Promise<Signup> {
    return this.nights.changing(openMicId, async (night) => {
      if (night.taken >= night.slotCount) throw new ConflictException(SIGNUP_STATE_LABELS.full);
      return this.addLast(night, { ...walkIn, email: null });
    });
  }

  reorder(openMicId: string, signupIds: string[]) {
    return this.nights.changing(openMicId, async ({ venueId }) => {
      for (const id of signupIds) await this.access.existsIn(venueId, SIGNUP, id);
      await this.signups.reorder(openMicId, signupIds);
    });
  }

  cancel(openMicId: string, signupId: string, by: 'host' | 'performer') {
    return this.nights.changing(openMicId, async (night) => {
      await this.access.requireIn(night.venueId, SIGNUP, signupId);
      const signup = await this.find(openMicId, signupId);
      if (!signup) return;
      await this.signups.cancel(signupId);
      if (by === 'host') await this.tell(night, signup, removedLetter);
    });
  }

  /** Only the performer's e-mail holds the key. */
  isCancelKey(signupId: string, key: string): boolean {
    return this.signer.verify(cancelClaim(signupId), key);
  }

  async tellAll(night: OpenMic, letter: PerformerLetter) {
    for (const signup of await this.signups.listOf(night.id)) await this.tell(night, signup, letter);
  }

  private async tell(night: OpenMic, signup: Signup, letter: PerformerLetter) {
    const cancelUrl = `${night.formUrl}/signups/${signup.id}/cancel?key=${this.signer.sign(cancelClaim(signup.id))}`;
    if (signup.email) await this.mail.queue(signup.email, letter(night, signup, cancelUrl));
  }

  private async addLast(night: OpenMic, given: NewSignup): Promise<Signup> {
    const signup = { ...given, withHouseBand: given.withHouseBand && night.houseBandName !== '' };
    return { ...signup, ...(await this.signups.addLast(night.id, signup)), place: night.taken + 1 };
  }
}
