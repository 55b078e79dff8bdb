import { ForbiddenException, Injectable } from '@nestjs/common';
import { NOT_ALLOWED, type NewGigComment, type PageQuery, type User, type Workspace } from '@roomtone/core';
import { RateLimits, type RateLimit } from '../../common/rate-limits';
import { Database } from '../../database/database';
import { GigNotices } from '../gig-notices';
import { commentLetter } from '../gig.letters';
import { GigsRepository } from '../gigs.repository';
import { CommentsRepository } from './comments.repository';

const COMMENTS: RateLimit = { counts: 'comments', max: 120, perMinutes: 60 };

@Injectable()
export class CommentsService {
  constructor(
    private readonly db: Database,
    private readonly limits: RateLimits,
    private readonly notices: GigNotices,
    private readonly gigs: GigsRepository,
    private readonly comments: CommentsRepository,
  ) {}

  list(gigId: string, query: PageQuery) {
    return this.comments.listOf(gigId, query);
  }

  /** Logs a comment and mails it to the gig's other sides. */
  async add(gigId: string, author: User, sides: Workspace[], { text, workspaceId }: NewGigComment) {
    const side = sides.find(({ id }) => id === (workspaceId ?? id));
    if (!side) throw new ForbiddenException(NOT_ALLOWED);
    await this.limits.spend(COMMENTS, author.id);
    return this.db.transaction(async () => {
      const gig = await this.gigs.get(gigId);
      const comment = await this.comments.add(gigId, author.id, side.name, text);
      const letter = commentLetter(gig, comment, author.displayName);
      for (const id of [gig.venueId, ...gig.bill.map((act) => act.bandId)])
        if (id && id !== side.id) await this.notices.tell(id, gig, letter, author.id);
      return comment;
    });
  }

  async removeOwn(gigId: string, id: string, userId: string): Promise<void> {
    const { author } = await this.comments.get(gigId, id);
    if (author?.id !== userId) throw new ForbiddenException(NOT_ALLOWED);
    await this.comments.remove(id);
  }
}
