import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import { borderWidths, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

/** Drawn as SVG because iOS cannot dash a single border. */
export function Divider({ dashed }: { dashed?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height={borderWidths.regular}>
      <Line
        x2="100%"
        y1="50%"
        y2="50%"
        stroke={colors.border}
        strokeDasharray={dashed ? spacing.xs : undefined}
      />
    </Svg>
  );
}
