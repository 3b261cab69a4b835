import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

interface ExternalPdfProps {
  openFile: () => Promise<void>;
  onReturn: () => void;
}

/** Hands the PDF to another app on mount, and calls `onReturn` when the user comes back. */
export function ExternalPdf({ openFile, onReturn }: ExternalPdfProps): ReactNode {
  const { mutate: launchViewer, isError } = useMutation({
    mutationFn: openFile,
    onSuccess: onReturn,
  });
  useEffect(() => launchViewer(), [launchViewer]);

  if (!isError) return <EmptyState icon="open-outline" title="Opening in your PDF app" />;
  return (
    <EmptyState
      tone="warning"
      icon="alert-circle-outline"
      title="Couldn't open this PDF"
      message="Install a PDF viewer on this phone, then try again."
      action={{ label: 'Retry', icon: 'refresh', onPress: launchViewer }}
    />
  );
}
