import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import {
  gigCommentSchema,
  newGigCommentSchema,
  pageQuerySchema,
  pageSchema,
  type NewGigComment,
  type PageQuery,
  type Workspace,
} from '@roomtone/core';
import { Id, Me, Member, MyWorkspaces, type Caller } from '../../access/rules';
import { Returns, ReturnsNothing } from '../../http/openapi';
import { GIG } from '../resources';
import { CommentsService } from './comments.service';

@Controller('gigs/:id/comments')
export class CommentsController {
  constructor(private readonly comments: CommentsService) {}

  @Get()
  @Member(GIG)
  @Returns(pageSchema(gigCommentSchema))
  list(@Id() gigId: string, @Query({ schema: pageQuerySchema }) query: PageQuery) {
    return this.comments.list(gigId, query);
  }

  @Post()
  @Member(GIG)
  @Returns(gigCommentSchema, 201)
  add(
    @Id() gigId: string,
    @Me() me: Caller,
    @MyWorkspaces() sides: Workspace[],
    @Body({ schema: newGigCommentSchema }) comment: NewGigComment,
  ) {
    return this.comments.add(gigId, me, sides, comment);
  }

  @Delete(':commentId')
  @Member(GIG)
  @ReturnsNothing()
  remove(@Id() gigId: string, @Id('commentId') commentId: string, @Me() me: Caller) {
    return this.comments.removeOwn(gigId, commentId, me.id);
  }
}
