import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { spacing, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Text } from './Text';

const ARC_RADIUS = 112;
const ARC_LENGTH = Math.PI * ARC_RADIUS;
const STROKE_WIDTH = spacing.lg;
const WIDTH = 2 * ARC_RADIUS + STROKE_WIDTH;
const HEIGHT = ARC_RADIUS + STROKE_WIDTH;

const ARC_PROPS = {
  d: `M ${STROKE_WIDTH / 2} ${HEIGHT - STROKE_WIDTH / 2} a ${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${2 * ARC_RADIUS} 0`,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
} as const;

interface GaugeProps {
  value: string;
  caption: string;
  /** Clamped to the range 0 to 1. */
  ratio: number;
  color: ColorName;
}

/** A half circle that fills around one large figure. */
export function Gauge({ value, caption, ratio, color }: GaugeProps): ReactNode {
  const colors = useColors();
  return (
    <View accessible role="timer" aria-label={`${value} ${caption}`} style={styles.gauge}>
      <Svg aria-hidden width={WIDTH} height={HEIGHT} style={styles.arc}>
        <Path {...ARC_PROPS} stroke={colors.neutralFill} />
        {ratio > 0 && (
          <Path
            {...ARC_PROPS}
            stroke={colors[color]}
            strokeDasharray={[Math.min(1, ratio) * ARC_LENGTH, 2 * ARC_LENGTH]}
          />
        )}
      </Svg>
      {/* The figure is already large, and has to stay inside the arc. */}
      <Text variant="display" align="center" maxFontSizeMultiplier={1}>
        {value}
      </Text>
      <Text color="muted" align="center">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center', width: WIDTH, minHeight: HEIGHT, paddingTop: 0.4 * HEIGHT },
  arc: { position: 'absolute', top: 0, left: 0 },
});
