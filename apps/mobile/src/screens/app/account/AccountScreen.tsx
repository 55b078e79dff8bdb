import { IconButton, Row, RowCard, Sheet } from '@/components/common';
import { DeleteAccount } from '@/components/account/DeleteAccount';
import { NameForm } from '@/components/account/NameForm';
import { NoticesRow } from '@/components/account/NoticesRow';
import { ThemePicker } from '@/components/account/ThemePicker';
import { BackHeader, Screen } from '@/components/layout';
import { ProfileHero } from '@/components/workspaces/ProfileHero';
import { useMe } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import type { ScreenProps } from '@/navigation/routes';
import { signOut } from '@/services/account/session';
import { confirm } from '@/stores/confirmStore';

async function signOutEverywhere() {
  const message = 'Every phone that uses this account, this one too, will need a new sign-in link.';
  if (await confirm({ title: 'Sign out everywhere?', message, action: 'Sign out', destructive: true }))
    await signOut({ everywhere: true });
}

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const me = useMe();
  const naming = useSheet();
  const deletion = useSheet();
  const header = (
    <BackHeader title="Account">
      <IconButton icon="create-outline" label="Change name" onPress={naming.show} />
    </BackHeader>
  );
  return (
    <Screen header={header}>
      <ProfileHero id={me.id} name={me.displayName} caption={me.email} />
      <ThemePicker />
      <RowCard>
        <NoticesRow />
        <Row
          icon="cloud-download-outline"
          title="Offline storage"
          caption="Takes and charts on this phone"
          chevron
          onPress={() => navigation.navigate('OfflineStorage')}
        />
      </RowCard>
      <RowCard>
        <Row icon="log-out-outline" title="Sign out" onPress={signOut} />
        <Row icon="shield-checkmark-outline" title="Sign out everywhere" onPress={signOutEverywhere} />
        <Row danger icon="trash-outline" title="Delete account" onPress={deletion.show} />
      </RowCard>
      <Sheet {...naming.props} title="Change name">
        <NameForm onDone={naming.close} />
      </Sheet>
      <Sheet {...deletion.props} title="Delete your account?">
        <DeleteAccount />
      </Sheet>
    </Screen>
  );
}
