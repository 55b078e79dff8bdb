import { useQuery } from '@tanstack/react-query';
import { workspacesApi } from '@/api/workspacesApi';
import { ACCOUNT } from '@/services/queryClient';

export const useTimeZones = () =>
  useQuery({ queryKey: [ACCOUNT, 'time-zones'], queryFn: workspacesApi.timeZones, staleTime: Infinity });
