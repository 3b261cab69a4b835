import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { heroColors, spacing } from '@/constants/theme';
import { ColorsContext } from '@/hooks/useTheme';

const WHEEL_CENTRES = [44, 74, 188];

function TruckLogo(): ReactNode {
  const { text: white, card: navy, accentFill: green, muted } = heroColors;
  return (
    <Svg aria-hidden width={228} height={80}>
      <Path d="M8 2h142v46H19z M20 51h140v4H20z" fill={white} />
      <Path
        d="M44 11v28M72 11v28M100 11v28M128 11v28"
        stroke={muted}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d="M158 10h36l22 22v22h-58z" fill={green} />
      <Path d="M180 17h12l13 15h-25z" fill={navy} />
      {WHEEL_CENTRES.map((cx) => (
        <Circle key={`arch-${cx}`} cx={cx} cy={58} r={14} fill={navy} />
      ))}
      {WHEEL_CENTRES.map((cx) => (
        <Circle
          key={`wheel-${cx}`}
          cx={cx}
          cy={58}
          r={7.5}
          fill="none"
          stroke={white}
          strokeWidth={7}
        />
      ))}
      <Path d="M2 75h222" stroke={green} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}

export function BrandPanel(): ReactNode {
  const insets = useSafeAreaInsets();
  const minHeight = useWindowDimensions().height / 3;
  return (
    <ColorsContext value={heroColors}>
      <StatusBar style="light" />
      <Column
        justify="flex-end"
        style={[styles.panel, { minHeight, paddingTop: insets.top + spacing.xxxl }]}
      >
        <TruckLogo />
        <Column gap="xs">
          <Text aria-label="Tareline" variant="wordmark">
            TARE
            <Text variant="wordmark" style={styles.lightWeight}>
              LINE
            </Text>
          </Text>
          <Text variant="bodyLarge" color="muted">
            Your run, dockets and hours in one place
          </Text>
        </Column>
      </Column>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.xxl, backgroundColor: heroColors.card },
  lightWeight: { fontWeight: '300' },
});
