import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../session/useSession';

/** Returns a local URI for a media URL, downloading with the user's credentials if need be. */
export function useMediaUri(url: string): UseQueryResult<string> {
  const { media } = useSession();
  // No URI is kept after unmount: a file moves when it is uploaded, and the system purges the cache.
  return useQuery({
    queryKey: ['mediaUri', url],
    queryFn: () => media.getLocalUri(url),
    gcTime: 0,
  });
}
