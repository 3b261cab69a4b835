import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadPinStatus, type PinStatus } from '@/services/pin/pinStorage';
import { useSession } from '../session/useSession';

/** Call `refetch` after saving or verifying a PIN. */
export function usePinStatus(): UseQueryResult<PinStatus> {
  const session = useSession();
  return useQuery({ queryKey: ['pinStatus'], queryFn: () => loadPinStatus(session) });
}
