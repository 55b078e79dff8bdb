import { ForbiddenException, HttpStatus, Injectable } from '@nestjs/common';
import {
  countOf,
  dayIn,
  formatDay,
  formatMoment,
  formatTime,
  OPEN_MIC_KIND_LABELS,
  SIGNUP_LIMITS,
  SIGNUP_STATE_LABELS,
  signupFormSchemas,
  slotStart,
  type OpenMic,
} from '@roomtone/core';
import { RateLimits, type RateLimit } from '../common/rate-limits';
import { problemsByField } from '../http/errors';
import type { PostedForm } from '../http/posted-form';
import { render } from '../http/views';
import { OpenMicsRepository } from './open-mics.repository';
import { SignupsService } from './signups.service';

/** A full room shares the venue's Wi-Fi, and so one network address. */
const PER_NETWORK: RateLimit = { counts: 'sign-ups', max: 600, perMinutes: 60 };
const PER_EMAIL: RateLimit = { counts: 'sign-ups with this e-mail address', max: 10, perMinutes: 60 };

const wordsFor = (night: OpenMic) => ({
  ...night,
  kindLabel: OPEN_MIC_KIND_LABELS[night.kind],
  stateLabel: SIGNUP_STATE_LABELS[night.state],
  when: `${formatDay(dayIn(night.startsAt, night.timeZone), 'long')} · ${formatTime(night.startsAt, night.timeZone)}`,
  slotsLeft: `${countOf(night.slotCount - night.taken, 'slot')} left`,
  closes: night.lockedByHost === null && formatMoment(night.lockAt, night.timeZone),
});

const formPage = (night: OpenMic, typed: object = {}, errors: Record<string, string> = {}) =>
  render('open-mics/form', { night: wordsFor(night), typed, errors, limits: SIGNUP_LIMITS });

/** What performers see. No page shows anyone else's name or address. */
@Injectable()
export class SignupPages {
  constructor(
    private readonly rateLimits: RateLimits,
    private readonly nights: OpenMicsRepository,
    private readonly signups: SignupsService,
  ) {}

  async form(id: string) {
    return formPage(await this.nights.get(id));
  }

  /** Where the performer's slot is shown, or else the form again with why not. */
  async submit(
    id: string,
    posted: PostedForm,
    network: string,
  ): Promise<{ slotPath: string } | { status: number; page: string }> {
    await this.rateLimits.spend(PER_NETWORK, network);
    const night = await this.nights.get(id);
    const typed = {
      ...posted,
      songs: [posted.songs ?? []].flat(),
      withHouseBand: Boolean(posted.withHouseBand),
    };
    const form = signupFormSchemas[night.kind].safeParse(typed);
    if (!form.success)
      return {
        status: HttpStatus.BAD_REQUEST,
        page: formPage(night, typed, problemsByField(form.error.issues)),
      };

    await this.rateLimits.spend(PER_EMAIL, form.data.email);
    const signup = await this.signups.signUp(id, form.data);
    return signup
      ? { slotPath: `/open-mic/${id}/signups/${signup.id}` }
      : { status: HttpStatus.CONFLICT, page: await this.form(id) };
  }

  /** With the key from the e-mail, the page also offers to cancel. */
  async slot(id: string, signupId: string, cancelKey?: string) {
    if (cancelKey !== undefined) this.requireKey(signupId, cancelKey);
    const night = await this.nights.get(id);
    const signup = await this.signups.find(id, signupId);
    const time = signup && formatTime(slotStart(night, signup.place), night.timeZone);
    return render('open-mics/slot', { night: wordsFor(night), signup, time, canCancel: Boolean(cancelKey) });
  }

  async cancel(id: string, signupId: string, key: string) {
    this.requireKey(signupId, key);
    await this.signups.cancel(id, signupId, 'performer');
    return this.slot(id, signupId);
  }

  private requireKey(signupId: string, key: string) {
    if (!this.signups.isCancelKey(signupId, key))
      throw new ForbiddenException('That link is damaged. Open it from your e-mail again.');
  }
}
