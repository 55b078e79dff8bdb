import type { NewInvite, ReceivedInvite, Role, Roster, SentInvite, Workspace } from '@roomtone/core';
import { http } from './http';

export const membersApi = {
  roster: (workspaceId: string) => http.get<Roster>(`/workspaces/${workspaceId}/members`),
  changeRole: (workspaceId: string, userId: string, role: Role) =>
    http.patch(`/workspaces/${workspaceId}/members/${userId}`, { role }),
  remove: (workspaceId: string, userId: string) =>
    http.delete(`/workspaces/${workspaceId}/members/${userId}`),
  leave: (workspaceId: string) => http.post(`/workspaces/${workspaceId}/leave`),
};

export const invitesApi = {
  send: (workspaceId: string, invite: NewInvite) =>
    http.post<SentInvite>(`/workspaces/${workspaceId}/invites`, invite),
  resend: (id: string) => http.post<SentInvite>(`/invites/${id}/resend`),
  revoke: (id: string) => http.delete(`/invites/${id}`),
  received: () => http.get<ReceivedInvite[]>('/me/invites'),
  accept: (id: string) => http.post<Workspace>(`/me/invites/${id}/accept`),
  decline: (id: string) => http.post(`/me/invites/${id}/decline`),
};
