import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { REFERENCE_LABELS } from '@/constants/adminLabels';
import { MAX_IMPORT_BYTES } from '@/server/src/domain/limits';
import { CSV_MIME_TYPES, importCsvFile, previewCsvFile } from '@/services/admin/csvImport';
import { describeError } from '@/services/api/errors';
import type { ImportPreview, ImportType } from '@/services/api/generated/api.schemas';
import type { PickedFile } from '@/services/device/documentPicker';
import { goBack } from '@/utils/navigation';
import { formatCount } from '@/utils/textFormat';
import { showToast } from '@/utils/toast';
import { useSession } from '../session/useSession';

const MAX_IMPORT_MB = MAX_IMPORT_BYTES / 2 ** 20;

interface CsvImport {
  /** Its `variables` is the chosen file. */
  preview: UseMutationResult<ImportPreview, Error, PickedFile>;
  isImporting: boolean;
  chooseFile: () => void;
  importFile: (file: PickedFile) => void;
}

export function useCsvImport(importType: ImportType): CsvImport {
  const session = useSession();
  const preview = useMutation({
    mutationFn: (file: PickedFile) => previewCsvFile(session, importType, file),
  });
  const fileImport = useMutation({
    mutationFn: (file: PickedFile) => importCsvFile(session, importType, file),
    onSuccess: (count) =>
      showToast('success', `${formatCount(count, REFERENCE_LABELS[importType].noun)} imported`),
    onError: (error) => showToast('danger', "The import didn't finish", describeError(error)),
  });

  async function pickAndPreviewFile(): Promise<void> {
    const file = await session.services.documentPicker.pickFile(CSV_MIME_TYPES);
    if (!file) return;
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      showToast('danger', 'That file is too large', `A CSV file can be up to ${MAX_IMPORT_MB} MB.`);
      return;
    }
    preview.mutate(file);
  }

  return {
    preview,
    isImporting: fileImport.isPending,
    chooseFile() {
      pickAndPreviewFile().catch(() => showToast('danger', "Couldn't open that file"));
    },
    // A callback passed to mutate is skipped once the screen has closed.
    importFile: (file) => fileImport.mutate(file, { onSuccess: goBack }),
  };
}
