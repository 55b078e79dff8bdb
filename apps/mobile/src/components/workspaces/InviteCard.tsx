import { ROLE_PHRASES, type ReceivedInvite } from '@roomtone/core';
import { View } from 'react-native';
import { Avatar, Button, Card, Row } from '@/components/common';
import { useAcceptInvite, useDeclineInvite } from '@/hooks/useInvites';
import { confirm } from '@/stores/confirmStore';
import { pickWorkspace } from '@/stores/workspaceStore';

export function InviteCard({ invite: { id, workspace, role, inviterName } }: { invite: ReceivedInvite }) {
  const accept = useAcceptInvite();
  const decline = useDeclineInvite();

  async function join() {
    await accept(id);
    pickWorkspace(workspace.id);
  }

  async function turnDown() {
    const message = `To join ${workspace.name} later, you would need a new one.`;
    if (
      await confirm({ title: 'Decline this invite?', message, action: 'Decline invite', destructive: true })
    )
      await decline(id);
  }

  return (
    <Card className="gap-1 border border-wave px-4 pb-4 pt-1.5">
      <Row
        leading={<Avatar id={workspace.id} name={workspace.name} />}
        title={workspace.name}
        caption={`${inviterName || 'Someone'} invited you as ${ROLE_PHRASES[role]}`}
      />
      <View className="flex-row gap-3">
        <Button kind="soft" label="Decline" onPress={turnDown} />
        <Button label="Accept" onPress={join} className="flex-1" />
      </View>
    </Card>
  );
}
