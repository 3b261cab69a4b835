import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { formatInitials } from '@/utils/textFormat';
import { Tile } from './Tile';

export function Avatar({ name, tone }: { name: string; tone?: Tone }): ReactNode {
  return <Tile round tone={tone} text={formatInitials(name)} />;
}
