import { useQuery } from '@tanstack/react-query';
import { buildSavedFileQueryKey } from '@/services/documents/documentFiles';
import { useSession } from '../session/useSession';

/** Whether the file opens without a connection. Undefined until the phone has been checked. */
export function useIsFileSaved(fileUrl: string): boolean | undefined {
  const { media } = useSession();
  return useQuery({
    queryKey: buildSavedFileQueryKey(fileUrl),
    queryFn: async () => (await media.findLocalUri(fileUrl)) !== null,
  }).data;
}
