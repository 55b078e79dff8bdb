import type {
  Ballot,
  NewPoll,
  Page,
  Poll,
  PollSummary,
  Rehearsal,
  ScheduleQuery,
  WaitingPoll,
} from '@roomtone/core';
import { http } from './http';

export const pollsApi = {
  waiting: () => http.get<WaitingPoll[]>('/me/waiting-polls'),
  list: (bandId: string, query: ScheduleQuery) =>
    http.get<Page<PollSummary>>(`/bands/${bandId}/polls`, query),
  get: (id: string) => http.get<Poll>(`/polls/${id}`),
  create: (bandId: string, poll: NewPoll) => http.post<Poll>(`/bands/${bandId}/polls`, poll),
  vote: (id: string, ballot: Ballot) => http.put<Poll>(`/polls/${id}/votes`, ballot),
  confirm: (id: string, slotId: string) => http.post<Rehearsal>(`/polls/${id}/confirm`, { slotId }),
  delete: (id: string) => http.delete(`/polls/${id}`),
};
