import type { Take } from '@roomtone/core';
import { Button, IconButton } from '@/components/common';
import { useIsCramped } from '@/hooks/useIsCramped';
import { playTakes } from '@/services/listening/playback';
import { isReady } from '@/services/listening/tracks';

export function PlayAllButton({ takes }: { takes: Take[] }) {
  const cramped = useIsCramped();
  const action = { label: 'Play all', icon: 'play', onPress: () => playTakes(takes) } as const;
  if (!takes.some(isReady)) return null;
  return cramped ? (
    <IconButton ground="soft" iconSize={18} {...action} />
  ) : (
    <Button small kind="soft" {...action} />
  );
}
