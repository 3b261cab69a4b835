import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { borderWidths, iconSizes, radius, spacing } from '@/constants/theme';
import { useJobRoute } from '@/hooks/jobs/useJobRoute';
import { useTimeZone } from '@/hooks/session/useAccount';
import { createStylesHook } from '@/hooks/useTheme';
import { JOB_STOPS, type JobStop } from '@/server/src/domain/jobs';
import type { Job } from '@/services/api/generated/api.schemas';
import { formatLocationName, formatWindow } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';

interface RouteStopsProps {
  job: Job;
  nameVariant?: 'item' | 'subtitle';
  renderTrailing?: (stop: JobStop) => ReactNode;
}

/** The pickup above the drop, joined by a line. */
export function RouteStops({
  job,
  nameVariant = 'item',
  renderTrailing,
}: RouteStopsProps): ReactNode {
  const styles = useStyles();
  const { origin, destination } = useJobRoute(job);
  const timeWindow = formatWindow(job, useTimeZone());

  return (
    <View>
      {JOB_STOPS.map((stop) => {
        const isPickup = stop === 'pickup';
        const location = isPickup ? origin : destination;
        const detail = joinDetails(location?.address, isPickup && timeWindow);
        return (
          <Row key={stop} align="flex-start">
            <Column gap="xs" align="center" style={styles.rail}>
              <View style={[styles.marker, styles[stop]]} />
              {isPickup && <View style={styles.connector} />}
            </Column>
            <Column grow gap="xxs" style={isPickup && styles.pickupText}>
              <Text variant={nameVariant}>{formatLocationName(location)}</Text>
              {detail !== '' && <Text color="muted">{detail}</Text>}
            </Column>
            {renderTrailing?.(stop)}
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    rail: { alignSelf: 'stretch', paddingTop: spacing.xs },
    marker: { width: iconSizes.sm, height: iconSizes.sm },
    pickup: {
      borderWidth: borderWidths.marker,
      borderRadius: radius.pill,
      borderColor: colors.primaryText,
    },
    drop: { borderRadius: spacing.xxs, backgroundColor: colors.accentFill },
    connector: {
      flex: 1,
      width: borderWidths.strong,
      borderRadius: radius.pill,
      backgroundColor: colors.controlBorder,
    },
    pickupText: { paddingBottom: spacing.lg },
  }),
);
