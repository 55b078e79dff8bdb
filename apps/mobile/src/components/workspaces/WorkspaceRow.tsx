import { joinDetails, ROLE_LABELS, type Workspace } from '@roomtone/core';
import { Avatar, Badge, Row, type RowProps } from '@/components/common';
import { useAllWaitingPolls } from '@/hooks/usePolls';

export function WorkspaceRow({ workspace, ...row }: { workspace: Workspace } & Omit<RowProps, 'title'>) {
  const { id, name, kind, role } = workspace;
  const waiting = useAllWaitingPolls().filter(({ bandId }) => bandId === id);
  return (
    <Row
      title={name}
      caption={joinDetails(kind === 'band' ? 'Band' : 'Venue', ROLE_LABELS[role])}
      leading={<Avatar id={id} name={name} />}
      trailing={<Badge count={waiting.length} />}
      {...row}
    />
  );
}
