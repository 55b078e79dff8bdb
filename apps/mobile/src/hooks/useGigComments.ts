import type { NewGigComment } from '@roomtone/core';
import { gigsApi } from '@/api/gigsApi';
import { useChange } from './useChange';
import { useGigKey } from './useGigs';
import { usePagedQuery } from './usePagedQuery';

const useCommentsKey = (gigId: string) => [...useGigKey(gigId), 'comments'];

export const useGigComments = (gigId: string) =>
  usePagedQuery({ queryKey: useCommentsKey(gigId), fetchPage: (cursor) => gigsApi.comments(gigId, cursor) });

export const useAddGigComment = (gigId: string) =>
  useChange((comment: NewGigComment) => gigsApi.comment(gigId, comment), useCommentsKey(gigId));

export const useRemoveGigComment = (gigId: string) =>
  useChange((commentId: string) => gigsApi.removeComment(gigId, commentId), useCommentsKey(gigId));
