import { sessionSchema, type Session, type SignInProof, type User } from '@roomtone/core';
import { setToken } from '@/api/http';
import { sessionApi } from '@/api/sessionApi';
import { device } from '@/device/device';
import { useAccountStore } from '@/stores/accountStore';
import { confirm } from '@/stores/confirmStore';
import { queryClient } from '../queryClient';
import { accountServices } from './accountServices';

const SECRET = 'session.1';

async function begin(session: Session): Promise<void> {
  setToken(session.token);
  for (const service of accountServices) await service.start?.(session.user.id);
  useAccountStore.setState({ session, link: undefined });
}

/** Picks up the stored sign-in, without the network. */
export async function restoreSession(): Promise<void> {
  try {
    const stored = await device().secrets.read(SECRET);
    if (stored) await begin(sessionSchema.parse(JSON.parse(stored)));
    useAccountStore.setState({ launched: true, launchError: undefined });
  } catch (launchError) {
    useAccountStore.setState({ launched: true, launchError });
  }
}

export async function signIn(proof: SignInProof): Promise<void> {
  const session = await sessionApi.verify(proof);
  if (useAccountStore.getState().session) await sessionApi.signOut().then(endSession, endSession);
  await device().secrets.write(SECRET, JSON.stringify(session));
  await begin(session);
}

export async function rememberUser(user: User): Promise<void> {
  const current = useAccountStore.getState().session;
  if (current?.user.id !== user.id) return;
  const session = { ...current, user };
  useAccountStore.setState({ session });
  await device().secrets.write(SECRET, JSON.stringify(session));
}

/** Forgets the sign-in on this phone, once the server no longer honours it. */
export async function endSession(): Promise<void> {
  const { session } = useAccountStore.getState();
  if (!session) return;
  setToken(undefined);
  useAccountStore.setState({ session: undefined });
  try {
    await Promise.all([
      device().secrets.remove(SECRET),
      ...accountServices.map(async (service) => service.stop(session.user.id)),
    ]);
  } finally {
    queryClient.clear();
  }
}

/** Revokes the sign-in, after a warning if anything has not reached the server. */
export async function signOut({ everywhere = false } = {}): Promise<void> {
  const unsent = accountServices.flatMap((service) => service.unsent?.() ?? []);
  const warning = {
    title: 'Sign out with unsent work?',
    message: `Not sent yet: ${unsent.join(' and ')}. Your band won’t get this until you sign in on this phone again.`,
    action: 'Sign out',
    destructive: true,
  };
  if (unsent.length && !(await confirm(warning))) return;
  await (everywhere ? sessionApi.signOutEverywhere() : sessionApi.signOut());
  await endSession();
}
