import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRefusal, messageOf } from '@/api/errors';
import { useAccountStore } from '@/stores/accountStore';
import { confirm } from '@/stores/confirmStore';
import { showError } from '@/stores/toastStore';
import { signIn } from './session';

/** Android hands over the link that opened the app again whenever it restores the app from Recents. */
const SPENT_TOKEN = 'roomtone/spent-link';

async function spend(token: string): Promise<void> {
  await signIn({ token });
  await AsyncStorage.setItem(SPENT_TOKEN, token);
}

/** Signs in with the token of an e-mailed link. Anyone can send a link, so it replaces no account unasked. */
export async function followSignInLink(token: string): Promise<void> {
  const { session } = useAccountStore.getState();
  if (session) {
    if (token === (await AsyncStorage.getItem(SPENT_TOKEN))) return;
    const message = `You are signed in as ${session.user.email}. Go on only if you asked for this link.`;
    if (await confirm({ title: 'Use this sign-in link?', message, action: 'Use link' }))
      await spend(token).catch(showError);
    return;
  }
  useAccountStore.setState({ link: { checking: true } });
  await spend(token).catch((error: unknown) => {
    const retry = isRefusal(error) ? undefined : () => followSignInLink(token);
    useAccountStore.setState({ link: { problem: messageOf(error), retry } });
  });
}
