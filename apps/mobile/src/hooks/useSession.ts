import type { Profile, User } from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { sessionApi } from '@/api/sessionApi';
import { rememberUser } from '@/services/account/session';
import { ACCOUNT } from '@/services/queryClient';
import { useAccountStore } from '@/stores/accountStore';
import { useChange } from './useChange';
import { useLastKnown } from './useLastKnown';

/** The signed-in person, for screens that only they reach. */
export function useMe(): User {
  const user = useLastKnown(useAccountStore((account) => account.session?.user));
  if (!user) throw new Error('Nobody is signed in');
  return user;
}

/** Follows a change of name made on another phone. */
export function useFreshProfile(): void {
  useQuery({
    queryKey: [ACCOUNT, 'profile'],
    queryFn: () =>
      sessionApi
        .me()
        .then(rememberUser)
        .then(() => null),
    enabled: useAccountStore((account) => Boolean(account.session?.user.displayName)),
    staleTime: 5 * 60_000,
  });
}

export const useSendLink = () => useChange(sessionApi.sendLink);

/** A name shows in many places, so saving one outdates everything. */
export const useSaveProfile = () =>
  useChange((profile: Profile) => sessionApi.saveProfile(profile).then(rememberUser), []);
