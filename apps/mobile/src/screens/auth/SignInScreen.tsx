import { useState } from 'react';
import { View } from 'react-native';
import { CodeForm } from '@/components/auth/CodeForm';
import { EmailForm } from '@/components/auth/EmailForm';
import { Stage } from '@/components/auth/Stage';
import { Button, Notice } from '@/components/common';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useSendLink } from '@/hooks/useSession';
import { useAccountStore } from '@/stores/accountStore';
import { showToast } from '@/stores/toastStore';

function LinkNotice() {
  const link = useAccountStore((account) => account.link);
  if (!link) return null;
  if ('checking' in link) return <Notice tone="primary" icon="hourglass-outline" message="Signing you in…" />;
  return <Notice message={link.problem} action={link.retry && { label: 'Retry', onPress: link.retry }} />;
}

export function SignInScreen() {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  const sendLink = useSendLink();
  const changeAddress = () => setStep({ email, sent: false });
  useAndroidBack(sent, changeAddress);

  async function send(address: string) {
    useAccountStore.setState({ link: undefined });
    await sendLink({ email: address });
    setStep({ email: address, sent: true });
  }

  if (!sent) {
    return (
      <Stage title="Sign in" caption="We’ll e-mail you a link. No password.">
        <LinkNotice />
        <EmailForm email={email} onSend={send} />
      </Stage>
    );
  }
  return (
    <Stage title="Check your e-mail" caption={`Open the link we sent to ${email}, or type its code here.`}>
      <LinkNotice />
      <CodeForm email={email} />
      <View className="-mb-4 -mt-1 flex-row flex-wrap justify-between">
        <Button small kind="plain" label="Change address" onPress={changeAddress} />
        <Button
          small
          kind="plain"
          label="Send another"
          onPress={() => send(email).then(() => showToast('A new link is on its way'))}
        />
      </View>
    </Stage>
  );
}
