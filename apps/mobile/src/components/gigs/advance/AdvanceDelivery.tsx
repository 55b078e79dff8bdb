import { formatMoment, nameAdvanceParts } from '@roomtone/core';
import { Button, Notice } from '@/components/common';
import { useSendAdvance, type OpenAdvance } from '@/hooks/useAdvance';
import { useSheet } from '@/hooks/useSheet';
import { showToast } from '@/stores/toastStore';
import { PrivateLink } from './PrivateLink';
import { SendLinkSheet } from './SendLinkSheet';

/** Whether the venue has a band's advance, and the way to send it. */
export function AdvanceDelivery({ gig, act, advance: { sentAt, changedParts } }: OpenAdvance) {
  const send = useSendAdvance(act.id);
  const byLink = useSheet();
  const isOwn = gig.ownBandId !== null;
  const isAhead = gig.status === 'confirmed' || gig.status === 'hold';
  const start = isOwn
    ? byLink.show
    : () => send({}).then(() => showToast(`Advance sent to ${gig.venueName}`));

  return (
    <>
      {act.advanceState === 'changed' && (
        <Notice tone="waiting" message={`Changed since you sent it: ${nameAdvanceParts(changedParts)}.`} />
      )}
      {act.advanceState === 'sent' && sentAt !== null && (
        <Notice
          tone="good"
          message={`Sent ${formatMoment(sentAt, gig.timeZone)}`}
          action={isAhead ? { label: 'Send again', onPress: start } : undefined}
        />
      )}
      {isAhead && act.advanceState !== 'sent' && (
        <Button label={sentAt ? 'Send update' : 'Send advance'} onPress={start} />
      )}
      {gig.shareUrl !== null && <PrivateLink gigId={gig.id} url={gig.shareUrl} />}
      <SendLinkSheet {...byLink.props} actId={act.id} />
    </>
  );
}
