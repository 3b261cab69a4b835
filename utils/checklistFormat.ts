import type { ChecklistAnswer } from '@/server/src/domain/checklists';

export function formatAnswer({ kind, value, unit }: ChecklistAnswer): string {
  if (value === '') return 'Skipped';
  switch (kind) {
    case 'bool':
      return value === 'true' ? 'Yes' : 'No';
    case 'number':
      return `${Number(value).toLocaleString('en-AU')} ${unit ?? ''}`.trim();
    case 'photo':
      return 'Photo taken';
    case 'text':
      return value;
  }
}
