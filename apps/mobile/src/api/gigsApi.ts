import type {
  ActChanges,
  ActFields,
  Gig,
  GigChanges,
  GigComment,
  GigQuery,
  GigSummary,
  NewBandGig,
  NewGigComment,
  NewVenueGig,
  Page,
  PlayStats,
  SongPerformance,
  Workspace,
} from '@roomtone/core';
import { http } from './http';

export const gigsApi = {
  list: (workspaceId: string, when: GigQuery['when'], cursor?: string) =>
    http.get<Page<GigSummary>>(`/workspaces/${workspaceId}/gigs`, { when, cursor }),
  create: ({ kind, id }: Workspace, gig: NewBandGig | NewVenueGig) =>
    http.post<Gig>(`/${kind}s/${id}/gigs`, gig),
  get: (id: string) => http.get<Gig>(`/gigs/${id}`),
  change: (id: string, changes: GigChanges) => http.patch(`/gigs/${id}`, changes),
  remove: (id: string) => http.delete(`/gigs/${id}`),
  revokeLink: (id: string) => http.delete(`/gigs/${id}/link`),

  addAct: (id: string, act: ActFields) => http.post(`/gigs/${id}/bill`, act),
  reorderBill: (id: string, actIds: string[]) => http.put(`/gigs/${id}/bill`, { actIds }),
  changeAct: (id: string, actId: string, changes: ActChanges) =>
    http.patch(`/gigs/${id}/bill/${actId}`, changes),
  removeAct: (id: string, actId: string) => http.delete(`/gigs/${id}/bill/${actId}`),

  comments: (id: string, cursor?: string) => http.get<Page<GigComment>>(`/gigs/${id}/comments`, { cursor }),
  comment: (id: string, comment: NewGigComment) => http.post<GigComment>(`/gigs/${id}/comments`, comment),
  removeComment: (id: string, commentId: string) => http.delete(`/gigs/${id}/comments/${commentId}`),

  playStats: (songId: string) => http.get<PlayStats>(`/songs/${songId}/play-stats`),
  performances: (songId: string, cursor?: string) =>
    http.get<Page<SongPerformance>>(`/songs/${songId}/performances`, { cursor }),
};
