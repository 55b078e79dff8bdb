import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, Badge, Hairline, labelWithBadge, Row, Text } from '@/components/common';
import { ROSTER_TITLES } from '@/components/members/wording';
import { useReceivedInvites } from '@/hooks/useInvites';
import { useMe } from '@/hooks/useSession';
import { useWorkspace, useWorkspaces } from '@/hooks/useWorkspaces';
import { signOut } from '@/services/account/session';
import { pickWorkspace } from '@/stores/workspaceStore';
import { WorkspaceRow } from './WorkspaceRow';

/** What lies behind the page: the person, their bands and venues, invites, members and account. */
export function DrawerPanel({ onDone }: { onDone: () => void }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const me = useMe();
  const current = useWorkspace();
  const { data: workspaces = [] } = useWorkspaces();
  const { data: invites = [] } = useReceivedInvites();

  const closeAnd = (action: () => void) => () => {
    onDone();
    action();
  };

  return (
    <ScrollView showsVerticalScrollIndicator={false}>
      <View className="gap-4 px-3" style={{ paddingTop: insets.top + 32, paddingBottom: insets.bottom + 24 }}>
        <View className="px-3">
          <Avatar id={me.id} name={me.displayName} size={60} />
          <Text variant="heading" numberOfLines={2} className="mt-3">
            {me.displayName}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {me.email}
          </Text>
        </View>
        <View>
          {workspaces.map((workspace) => (
            <View
              key={workspace.id}
              className={`rounded-card px-3 ${workspace.id === current.id ? 'bg-card' : ''}`}
            >
              <WorkspaceRow
                workspace={workspace}
                role="radio"
                aria-checked={workspace.id === current.id}
                onPress={closeAnd(() => pickWorkspace(workspace.id))}
              />
            </View>
          ))}
        </View>
        <View className="px-3">
          <Hairline />
          {invites.length > 0 && (
            <Row
              icon="mail-unread-outline"
              title="Invites"
              aria-label={labelWithBadge('Invites', invites.length)}
              trailing={<Badge count={invites.length} />}
              onPress={closeAnd(() => navigation.navigate('Workspaces'))}
            />
          )}
          <Row
            icon="people-outline"
            title={ROSTER_TITLES[current.kind]}
            onPress={closeAnd(() => navigation.navigate('Members', { workspaceId: current.id }))}
          />
          <Row
            icon="add-circle-outline"
            title="Bands and venues"
            onPress={closeAnd(() => navigation.navigate('Workspaces'))}
          />
          <Row
            icon="person-circle-outline"
            title="Account"
            onPress={closeAnd(() => navigation.navigate('Account'))}
          />
          <Row icon="log-out-outline" title="Sign out" onPress={signOut} />
        </View>
      </View>
    </ScrollView>
  );
}
