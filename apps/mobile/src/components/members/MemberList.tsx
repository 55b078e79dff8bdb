import { isManagerOf, ROLE_LABELS, WORKSPACE_ROLES, type RosterMember, type Workspace } from '@roomtone/core';
import { Avatar, Pill, Row, RowCard, Sheet } from '@/components/common';
import { useMe } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { MemberActions } from './MemberActions';

export function MemberList({ workspace, members }: { workspace: Workspace; members: RosterMember[] }) {
  const me = useMe();
  const sheet = useSheet<RosterMember>();
  const manages = isManagerOf(workspace);
  const { manager } = WORKSPACE_ROLES[workspace.kind];
  return (
    <>
      <RowCard>
        {members.map((member) => (
          <Row
            key={member.id}
            leading={<Avatar id={member.id} name={member.displayName} />}
            title={member.displayName}
            caption={member.id === me.id ? 'You' : member.email}
            trailing={member.role === manager && <Pill label={ROLE_LABELS[manager]} />}
            chevron={manages && member.role !== manager}
            onPress={manages ? () => sheet.show(member) : undefined}
          />
        ))}
      </RowCard>
      {sheet.subject && (
        <Sheet {...sheet.props} title={sheet.subject.displayName} caption={sheet.subject.email}>
          <MemberActions workspace={workspace} member={sheet.subject} onDone={sheet.close} />
        </Sheet>
      )}
    </>
  );
}
