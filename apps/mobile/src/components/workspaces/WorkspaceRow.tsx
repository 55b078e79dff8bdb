import { joinDetails, ROLE_LABELS, type Workspace } from '@roomtone/core';
import { Avatar, Row, type RowProps } from '@/components/common';

export function WorkspaceRow({ workspace, ...row }: { workspace: Workspace } & Omit<RowProps, 'title'>) {
  const { id, name, kind, role } = workspace;
  return (
    <Row
      title={name}
      caption={joinDetails(kind === 'band' ? 'Band' : 'Venue', ROLE_LABELS[role])}
      leading={<Avatar id={id} name={name} />}
      {...row}
    />
  );
}
