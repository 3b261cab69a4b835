import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { REFERENCE_LABELS } from '@/constants/adminLabels';
import { useCsvImport } from '@/hooks/admin/useCsvImport';
import type { ImportType } from '@/server/src/domain/importColumns';
import { describeFileProblem } from '@/utils/importFormat';
import { formatCount } from '@/utils/textFormat';
import { ImportGuide } from './ImportGuide';
import { ImportPreviewList } from './ImportPreviewList';

export function ImportScreen({ importType }: { importType: ImportType }): ReactNode {
  const { preview, isImporting, chooseFile, importFile } = useCsvImport(importType);
  const file = preview.variables;
  const fileProblem = preview.data?.fileProblem;
  const newCount = preview.data?.rows.filter(({ status }) => status === 'new').length ?? 0;
  const header = <StackHeader title={`Import ${importType}`} subtitle={file?.name} />;

  const footer =
    file && newCount > 0 ? (
      <>
        <Button
          icon="checkmark"
          label={`Import ${formatCount(newCount, REFERENCE_LABELS[importType].noun)}`}
          isBusy={isImporting}
          onPress={() => importFile(file)}
        />
        <Button size="compact" variant="text" label="Choose another file" onPress={chooseFile} />
      </>
    ) : (
      <Button
        icon="document-outline"
        label={file ? 'Choose another file' : 'Choose a CSV file'}
        onPress={chooseFile}
      />
    );

  if (!file || fileProblem) {
    return (
      <Screen header={header} footer={footer}>
        {fileProblem && (
          <Banner
            tone="danger"
            icon="alert-circle"
            title="This file can't be imported"
            message={describeFileProblem(fileProblem)}
          />
        )}
        <ImportGuide importType={importType} />
      </Screen>
    );
  }
  return (
    <Screen scrollable={!preview.data} header={header} footer={footer}>
      {preview.data ? (
        <ImportPreviewList preview={preview.data} />
      ) : (
        <LoadingState error={preview.error} onRetry={() => preview.mutate(file)} />
      )}
    </Screen>
  );
}
