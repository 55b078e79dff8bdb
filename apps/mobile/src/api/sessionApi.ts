import type { LinkRequest, Profile, Session, SignInProof, User } from '@roomtone/core';
import { http } from './http';

export const sessionApi = {
  sendLink: (request: LinkRequest) => http.post('/auth/link', request),
  verify: (proof: SignInProof) => http.post<Session>('/auth/verify', proof),
  signOut: () => http.post('/auth/sign-out'),
  signOutEverywhere: () => http.post('/auth/sign-out-everywhere'),
  me: () => http.get<User>('/me'),
  saveProfile: (profile: Profile) => http.patch<User>('/me', profile),
};
