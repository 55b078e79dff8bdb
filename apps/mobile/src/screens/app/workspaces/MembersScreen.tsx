import { formatTimeZone, isManagerOf, joinDetails, ROLE_PHRASES, type Workspace } from '@roomtone/core';
import { EmptyNote, Loaded, Notice, SectionHeading } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { EditBandButton } from '@/components/members/EditBandButton';
import { InviteButton } from '@/components/members/InviteButton';
import { MemberList } from '@/components/members/MemberList';
import { SentInvites } from '@/components/members/SentInvites';
import { WaysOut } from '@/components/members/WaysOut';
import { ROSTER_TITLES } from '@/components/members/wording';
import { ProfileHero } from '@/components/workspaces/ProfileHero';
import { useRoster } from '@/hooks/useMembers';
import { useWorkspaces } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';

function Roster({ workspace }: { workspace: Workspace }) {
  const { id, kind, name, role, timeZone } = workspace;
  const roster = useRoster(id);
  const header = (
    <BackHeader title={kind === 'band' ? 'Band' : 'Venue'}>
      {role === 'admin' && <EditBandButton band={workspace} />}
    </BackHeader>
  );
  return (
    <Screen header={header} onRefresh={roster.refetch}>
      <ProfileHero
        id={id}
        name={name}
        caption={joinDetails(`You’re ${ROLE_PHRASES[role]}`, formatTimeZone(timeZone))}
      />
      <SectionHeading title={ROSTER_TITLES[kind]}>
        {isManagerOf(workspace) && <InviteButton workspace={workspace} />}
      </SectionHeading>
      <Loaded query={roster} rows={3}>
        {({ members, invites }) => (
          <>
            <MemberList workspace={workspace} members={members} />
            {members.length + invites.length === 1 && (
              <Notice
                tone="primary"
                icon="people-outline"
                message="It’s just you so far. Invite the others by e-mail; it’s free for everyone."
              />
            )}
            <SentInvites workspace={workspace} invites={invites} />
            <WaysOut workspace={workspace} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function MembersScreen({ route }: ScreenProps<'Members'>) {
  const workspace = useWorkspaces().data?.find(({ id }) => id === route.params.workspaceId);
  if (workspace) return <Roster workspace={workspace} />;
  return (
    <Screen header={<BackHeader />}>
      <EmptyNote
        icon="lock-closed-outline"
        title="Members only"
        message="Ask the band or venue to invite you."
      />
    </Screen>
  );
}
