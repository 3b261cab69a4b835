import { QueryClient, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { previewInvite } from '@/services/api/generated/api';
import type { InvitePreview } from '@/services/api/generated/api.schemas';
import { useRuntime } from '../useRuntime';

export function useInvitePreview(token: string | undefined): UseQueryResult<InvitePreview> {
  const { publicApi } = useRuntime();
  // Every other query client belongs to a session, and a link opens without one.
  const [queryClient] = useState(() => new QueryClient());
  return useQuery(
    {
      queryKey: ['invitePreview', token],
      queryFn: token ? () => previewInvite({ token }, publicApi) : skipToken,
      networkMode: 'always',
      retry: false,
      gcTime: 0,
    },
    queryClient,
  );
}
