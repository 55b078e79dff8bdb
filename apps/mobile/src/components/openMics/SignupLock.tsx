import { formatMoment, openMicEnd, type OpenMic } from '@roomtone/core';
import { useState } from 'react';
import { RowCard, SwitchRow } from '@/components/common';
import { useSetLocked } from '@/hooks/useOpenMics';

function captionOf({ state, lockedByHost, lockAt, timeZone }: OpenMic): string {
  if (state === 'closed') return 'You can still add walk-ins';
  return lockedByHost === null ? `Locks ${formatMoment(lockAt, timeZone)}` : 'Open until you lock it';
}

export function SignupLock({ night }: { night: OpenMic }) {
  const setLocked = useSetLocked(night);
  const [openedAt] = useState(() => new Date());
  if (openedAt >= openMicEnd(night)) return null;
  const locked = night.state === 'closed';
  return (
    <RowCard>
      <SwitchRow
        icon={locked ? 'lock-closed' : 'lock-open-outline'}
        title="Lock sign-ups"
        caption={captionOf(night)}
        on={locked}
        onChange={setLocked}
      />
    </RowCard>
  );
}
