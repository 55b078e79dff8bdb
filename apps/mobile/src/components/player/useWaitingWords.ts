import { useConnectionStore } from '@/stores/connectionStore';
import { usePlayerStore } from '@/stores/playerStore';

/** Why there is no sound, while there should be. */
export function useWaitingWords(): string | undefined {
  const waiting = usePlayerStore((player) => player.phase === 'waiting');
  const reachable = useConnectionStore((connection) => connection.reachable);
  if (waiting) return reachable ? 'Reconnecting…' : 'Waiting for signal…';
}
