import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { Workspace } from '@roomtone/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FeedbackButton } from '@/components/account/FeedbackButton';
import { Avatar, Badge, Icon, labelWithBadge, Text, Touchable } from '@/components/common';
import { useReceivedInvites } from '@/hooks/useInvites';
import { useAllWaitingPolls } from '@/hooks/usePolls';
import { useCurrentWorkspaces } from '@/hooks/useWorkspaces';

/** What waits behind the chip: invites, and polls in bands that the tabs don’t show. */
function useWaitingElsewhere(): number {
  const { band } = useCurrentWorkspaces();
  const { data: invites = [] } = useReceivedInvites();
  return invites.length + useAllWaitingPolls().filter(({ bandId }) => bandId !== band?.id).length;
}

/** The header of a tab's first screen. `children` is one more icon button. */
export function WorkspaceHeader({ workspace, children }: { workspace: Workspace; children?: ReactNode }) {
  const navigation = useNavigation();
  const waiting = useWaitingElsewhere();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row">
        <Touchable
          aria-label={labelWithBadge(`${workspace.name}, open menu`, waiting)}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          className="min-h-11 shrink flex-row items-center gap-2 rounded-full bg-card pl-1.5 pr-3"
        >
          <Avatar id={workspace.id} name={workspace.name} size={32} />
          <Text variant="strong" numberOfLines={1} className="shrink">
            {workspace.name}
          </Text>
          <Badge count={waiting} />
          <Icon name="chevron-down" size={16} color="muted" />
        </Touchable>
      </View>
      {children}
      <FeedbackButton />
    </View>
  );
}
