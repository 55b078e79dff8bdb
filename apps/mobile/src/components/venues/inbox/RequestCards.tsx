import type { Day, InboxRequest } from '@roomtone/core';
import { Sheet } from '@/components/common';
import { useSheet } from '@/hooks/useSheet';
import { ApproveForm } from './ApproveForm';
import { DeclineForm } from './DeclineForm';
import { RequestCard, type RequestCardProps } from './RequestCard';

/** The sheets stand beside the cards, since answering a request can take its card away. */
export function RequestCards({
  requests,
  pitch,
}: { requests: InboxRequest[] } & Pick<RequestCardProps, 'pitch'>) {
  const approval = useSheet<{ request: InboxRequest; picked: Day[] }>();
  const decline = useSheet<InboxRequest>();
  return (
    <>
      {requests.map((request) => (
        <RequestCard
          key={request.id}
          request={request}
          pitch={pitch}
          onApprove={(picked) => approval.show({ request, picked })}
          onDecline={() => decline.show(request)}
        />
      ))}
      <Sheet {...approval.props} title="Approve request" caption={approval.subject?.request.actName}>
        {approval.subject && <ApproveForm {...approval.subject} onDone={approval.close} />}
      </Sheet>
      <Sheet {...decline.props} title="Decline request" caption={decline.subject?.actName}>
        {decline.subject && <DeclineForm request={decline.subject} onDone={decline.close} />}
      </Sheet>
    </>
  );
}
