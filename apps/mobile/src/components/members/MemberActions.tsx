import { ROLE_PHRASES, type Role, type RosterMember, type Workspace } from '@roomtone/core';
import { Button } from '@/components/common';
import { useChangeRole, useRemoveMember } from '@/hooks/useMembers';
import { useMe } from '@/hooks/useSession';
import { confirm } from '@/stores/confirmStore';
import { showToast } from '@/stores/toastStore';
import { RoleChoice } from './RoleChoice';

interface MemberActionsProps {
  workspace: Workspace;
  member: RosterMember;
  onDone: () => void;
}

export function MemberActions({ workspace, member, onDone }: MemberActionsProps) {
  const isMe = useMe().id === member.id;
  const changeRole = useChangeRole(workspace.id);
  const removeMember = useRemoveMember(workspace.id);

  async function giveRole(role: Role) {
    const message = `Only ${ROLE_PHRASES[member.role]} can give you the role back.`;
    if (isMe && !(await confirm({ title: 'Step down?', message, action: 'Step down', destructive: true })))
      return;
    await changeRole({ id: member.id, role });
    onDone();
    showToast(`${member.displayName} is now ${ROLE_PHRASES[role]}`);
  }

  async function remove() {
    const question = {
      title: `Remove ${member.displayName}?`,
      message: `They lose access at once. What they added stays with ${workspace.name}.`,
      action: 'Remove',
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await removeMember(member.id);
    onDone();
  }

  return (
    <>
      <RoleChoice kind={workspace.kind} value={member.role} onChange={giveRole} />
      {!isMe && (
        <Button
          kind="danger"
          icon="person-remove-outline"
          label={`Remove from ${workspace.kind}`}
          onPress={remove}
        />
      )}
    </>
  );
}
