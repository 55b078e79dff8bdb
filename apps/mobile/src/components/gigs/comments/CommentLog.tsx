import { newGigCommentSchema, type Gig } from '@roomtone/core';
import { useEffect } from 'react';
import { Button, FormField, Notice } from '@/components/common';
import { useAddGigComment } from '@/hooks/useGigComments';
import { useGigSide } from '@/hooks/useGigs';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { CommentList } from './CommentList';

/** It stays mounted while `hidden`, so that a half-written comment survives a look at the bill. */
export function CommentLog({ gig, hidden }: { gig: Gig; hidden: boolean }) {
  const { id } = useGigSide();
  const add = useAddGigComment(gig.id);
  const workspaceId = id === gig.venueId || gig.bill.some((act) => act.bandId === id) ? id : undefined;
  const { reset, formState, ...form } = useSchemaForm(newGigCommentSchema, { text: '' }, ({ text }) =>
    add({ text, workspaceId }),
  );
  useLeaveGuard(form.unsaved);
  useEffect(() => {
    if (formState.isSubmitSuccessful) reset();
  }, [formState.isSubmitSuccessful, reset]);

  if (hidden) return null;
  return (
    <>
      <FormField
        control={form.control}
        name="text"
        label="New comment"
        placeholder={gig.venueId ? 'For the venue and every band on the bill' : 'For your band'}
        multiline
        style={{ minHeight: 68 }}
      />
      <Notice message={form.problem} />
      {formState.isDirty && <Button label="Post comment" onPress={form.submit} />}
      <CommentList gig={gig} />
    </>
  );
}
