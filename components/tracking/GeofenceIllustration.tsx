import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { heroColors, radius } from '@/constants/theme';

const WIDTH = 358;
const HEIGHT = 104;
const WHEEL_POSITIONS = [12, 26, 62];

/** A truck approaching the fence around a site. */
export function GeofenceIllustration(): ReactNode {
  const { accentFill, border, card, text } = heroColors;
  return (
    <View aria-hidden style={styles.panel}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d="M24 76H262" stroke={border} strokeWidth={4} strokeLinecap="round" />
        <Circle
          cx={262}
          cy={52}
          r={72}
          fill={accentFill}
          fillOpacity={0.12}
          stroke={accentFill}
          strokeWidth={2}
          strokeDasharray="6 6"
        />
        <Circle cx={262} cy={52} r={40} fill={accentFill} fillOpacity={0.14} />
        <Path d="M262 76c-10-13-17-21-17-31a17 17 0 0 1 34 0c0 10-7 18-17 31z" fill={accentFill} />
        <Circle cx={262} cy={45} r={6} fill={card} />
        <G transform="translate(72 34)">
          <Path d="M0 0h48v26H4z" fill={text} />
          <Path d="M51 6h13l9 12v14H4v-4h47z" fill={accentFill} />
          <Rect x={55} y={10} width={8} height={8} rx={1} fill={card} />
          {WHEEL_POSITIONS.map((x) => (
            <Circle key={x} cx={x} cy={34} r={5} fill={card} stroke={text} strokeWidth={2} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: heroColors.card },
});
