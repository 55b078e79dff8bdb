import {
  dayIn,
  formatDay,
  isManagerOf,
  joinDetails,
  ROLE_LABELS,
  type SentInvite,
  type Workspace,
} from '@roomtone/core';
import { View } from 'react-native';
import { Icon, MenuSheet, Row, RowCard, SectionHeading } from '@/components/common';
import { useResendInvite, useRevokeInvite } from '@/hooks/useInvites';
import { useSheet } from '@/hooks/useSheet';
import { confirm } from '@/stores/confirmStore';
import { showToast } from '@/stores/toastStore';

const EmptySeat = () => (
  <View className="h-10 w-10 items-center justify-center rounded-full border border-dashed border-primary">
    <Icon name="mail-outline" size={18} />
  </View>
);

export function SentInvites({ workspace, invites }: { workspace: Workspace; invites: SentInvite[] }) {
  const { subject: picked, ...menu } = useSheet<SentInvite>();
  const resendInvite = useResendInvite(workspace.id);
  const revokeInvite = useRevokeInvite(workspace.id);
  const manages = isManagerOf(workspace);

  async function resend({ id, email }: SentInvite) {
    await resendInvite(id);
    showToast(`Invited ${email} again`);
  }

  async function revoke({ id, email }: SentInvite) {
    const message = `${email} will no longer be able to join.`;
    if (await confirm({ title: 'Revoke this invite?', message, action: 'Revoke', destructive: true }))
      await revokeInvite(id);
  }

  if (!invites.length) return null;
  return (
    <>
      <SectionHeading title="Invited" caption="No access until they accept" />
      <RowCard>
        {invites.map((invite) => (
          <Row
            key={invite.id}
            leading={<EmptySeat />}
            title={invite.email}
            caption={joinDetails(
              ROLE_LABELS[invite.role],
              `Sent ${formatDay(dayIn(invite.sentAt, workspace.timeZone), 'brief')}`,
            )}
            chevron={manages}
            onPress={manages ? () => menu.show(invite) : undefined}
          />
        ))}
      </RowCard>
      {picked && (
        <MenuSheet
          {...menu.props}
          title={picked.email}
          items={[
            { icon: 'paper-plane-outline', title: 'Resend invite', onPress: () => resend(picked) },
            {
              icon: 'close-circle-outline',
              title: 'Revoke invite',
              danger: true,
              onPress: () => revoke(picked),
            },
          ]}
        />
      )}
    </>
  );
}
