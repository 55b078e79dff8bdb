import { ConflictException, ForbiddenException, Injectable, NotFoundException } from '@nestjs/common';
import {
  MAX_ROSTER_SIZE,
  NOT_ALLOWED,
  WORKSPACE_ROLES,
  type NewInvite,
  type SentInvite,
  type User,
  type Workspace,
} from '@roomtone/core';
import { Access } from '../access/access';
import { WORKSPACE } from '../access/resources';
import { Clock } from '../common/clock';
import { RateLimits, type RateLimit } from '../common/rate-limits';
import { Database } from '../database/database';
import { invalidField } from '../http/errors';
import { Mail } from '../mail/mail';
import { inviteLetter } from './invite.letter';
import { InvitesRepository } from './invites.repository';
import { MembersRepository } from './members.repository';
import { requireRoleIn } from './role-rules';

const PER_SENDER: RateLimit = { counts: 'invites', max: 120, perMinutes: 60 };
const PER_ADDRESS: RateLimit = { counts: 'invites to this address', max: 5, perMinutes: 60 };

@Injectable()
export class InvitesService {
  constructor(
    private readonly invites: InvitesRepository,
    private readonly members: MembersRepository,
    private readonly access: Access,
    private readonly db: Database,
    private readonly mail: Mail,
    private readonly limits: RateLimits,
    private readonly clock: Clock,
  ) {}

  send(sender: User, workspace: Workspace, invite: NewInvite): Promise<SentInvite> {
    const { email, role = WORKSPACE_ROLES[workspace.kind].regular } = invite;
    requireRoleIn(workspace, role);
    return this.saveAndMail(sender, workspace, email, async () => {
      await this.requirePlaceFor(email, workspace);
      return this.invites.add(workspace, { email, role, invitedBy: sender.id, sentAt: this.clock.now() });
    });
  }

  async resend(sender: User, workspace: Workspace, id: string): Promise<SentInvite> {
    const { email } = await this.find(id);
    return this.saveAndMail(sender, workspace, email, () => this.invites.markSent(id, this.clock.now()));
  }

  async revoke(id: string): Promise<void> {
    await this.invites.remove(id);
  }

  received(user: User) {
    return this.invites.addressedTo(user.email);
  }

  async accept(user: User, id: string): Promise<Workspace> {
    const { workspaceId } = await this.findOwn(user, id);
    return this.db.transaction(async () => {
      await this.members.lockRoster(workspaceId);
      await this.invites.turnIntoMembership(id, user.id);
      return (await this.access.require(user.id, WORKSPACE, workspaceId))[0];
    });
  }

  async decline(user: User, id: string): Promise<void> {
    await this.findOwn(user, id);
    await this.invites.remove(id);
  }

  private async saveAndMail(
    sender: User,
    workspace: Workspace,
    email: string,
    save: () => Promise<SentInvite>,
  ) {
    await this.limits.spend(PER_SENDER, sender.id);
    await this.limits.spend(PER_ADDRESS, `${sender.id} ${email}`);
    return this.db.transaction(async () => {
      const invite = await save();
      if (!(await this.invites.refusesNotices(email)))
        await this.mail.queue(
          email,
          inviteLetter(sender, workspace, invite, this.mail.linkToApp('workspaces')),
        );
      return invite;
    });
  }

  private async requirePlaceFor(email: string, { id, kind }: Workspace): Promise<void> {
    await this.members.lockRoster(id);
    const [members, invites] = [await this.members.of(id), await this.invites.sentBy(id)];
    if (members.some((member) => member.email === email))
      throw invalidField('email', 'They have already joined');
    if (invites.some((invite) => invite.email === email))
      throw invalidField('email', 'They are already invited. You can resend that invite.');
    if (members.length + invites.length >= MAX_ROSTER_SIZE)
      throw new ConflictException(`A ${kind} holds at most ${MAX_ROSTER_SIZE} people, invites included`);
  }

  private async find(id: string) {
    const invite = await this.invites.find(id);
    if (!invite) throw new NotFoundException('That invite is no longer open');
    return invite;
  }

  private async findOwn(user: User, id: string) {
    const invite = await this.find(id);
    if (invite.email !== user.email) throw new ForbiddenException(NOT_ALLOWED);
    return invite;
  }
}
