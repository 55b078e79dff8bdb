import type { AccountDeletion, DeletionOutlook, NewFeedback, Preferences } from '@roomtone/core';
import { http } from './http';

export const accountApi = {
  preferences: () => http.get<Preferences>('/me/preferences'),
  savePreferences: (preferences: Preferences) => http.put<Preferences>('/me/preferences', preferences),
  deletionOutlook: () => http.get<DeletionOutlook>('/me/deletion'),
  delete: (proof: AccountDeletion) => http.delete('/me', proof),
  sendFeedback: (feedback: NewFeedback) => http.post('/feedback', feedback),
};
