import { useNavigation } from '@react-navigation/native';
import type { Workspace } from '@roomtone/core';
import { View } from 'react-native';
import { IconButton, Mark, RowCard, SectionHeading, Text } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { CreateWorkspace } from '@/components/workspaces/CreateWorkspace';
import { InviteCard } from '@/components/workspaces/InviteCard';
import { WorkspaceRow } from '@/components/workspaces/WorkspaceRow';
import { refreshAccount, useReceivedInvites } from '@/hooks/useInvites';
import { useMe } from '@/hooks/useSession';
import { useCurrentWorkspaces, useWorkspaces } from '@/hooks/useWorkspaces';
import { pickWorkspace } from '@/stores/workspaceStore';

function BrandHeader() {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2">
      <Mark size={28} color="primary" />
      <Text variant="subheading" color="primary" className="flex-1">
        Roomtone
      </Text>
      <IconButton icon="person-outline" label="Account" onPress={() => navigation.navigate('Account')} />
    </View>
  );
}

export function WorkspacesScreen() {
  const navigation = useNavigation();
  const me = useMe();
  const { workspace: current } = useCurrentWorkspaces();
  const { data: workspaces = [] } = useWorkspaces();
  const { data: invites = [] } = useReceivedInvites();
  const isNew = workspaces.length + invites.length === 0;
  const open = ({ id }: Workspace) => (id === current?.id ? navigation.goBack() : pickWorkspace(id));

  return (
    <Screen
      header={current ? <BackHeader title="Bands and venues" /> : <BrandHeader />}
      onRefresh={refreshAccount}
    >
      <SectionHeading
        large
        title={`Hi, ${me.displayName.split(' ')[0]}`}
        caption={
          isNew ? `Start a band or a venue. To join one, ask them to invite ${me.email}.` : 'Where to today?'
        }
      />
      {invites.map((invite) => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
      {workspaces.length > 0 && (
        <RowCard>
          {workspaces.map((workspace) => (
            <WorkspaceRow key={workspace.id} workspace={workspace} chevron onPress={() => open(workspace)} />
          ))}
        </RowCard>
      )}
      <CreateWorkspace kind="band" leading={isNew} onCreated={open} />
      <CreateWorkspace kind="venue" onCreated={open} />
    </Screen>
  );
}
