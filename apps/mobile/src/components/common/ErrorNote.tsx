import { isUnreachable, messageOf } from '@/api/errors';
import { EmptyNote } from './EmptyNote';

export function ErrorNote({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const action = { label: 'Retry', icon: 'refresh', kind: 'soft', onPress: onRetry } as const;
  return isUnreachable(error) ? (
    <EmptyNote
      icon="cloud-offline-outline"
      title={messageOf(error)}
      message="This will load once you are back online."
      action={action}
    />
  ) : (
    <EmptyNote
      icon="alert-circle-outline"
      title="That didn’t load"
      message={messageOf(error)}
      action={action}
    />
  );
}
