import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { borderWidths, spacing } from '@/constants/theme';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useColors } from '@/hooks/useTheme';
import { formatDuration, parseInZone } from '@/utils/dateFormat';
import type { WorkDay } from '@/utils/workDays';

const HEIGHT = 48;
const WORK_Y = HEIGHT / 4;
const REST_Y = HEIGHT - WORK_Y;
const MARKER_RADIUS = 5;
const HOURS_PER_COLUMN = 6;
const COLUMN_LABELS = ['12 am', '6 am', '12 pm', '6 pm'];

interface Vertex {
  timeMs: number;
  y: number;
}

/** Returns the corners of the stepped line, from midnight to the end of the elapsed part. */
function listVertices(day: WorkDay): Vertex[] {
  const vertices = day.workIntervals.flatMap(({ startMs, endMs }) => [
    ...(startMs > day.startMs ? [{ timeMs: startMs, y: REST_Y }] : []),
    { timeMs: startMs, y: WORK_Y },
    { timeMs: endMs, y: WORK_Y },
    ...(endMs < day.elapsedEndMs ? [{ timeMs: endMs, y: REST_Y }] : []),
  ]);
  return [
    { timeMs: day.startMs, y: vertices[0]?.y ?? REST_Y },
    ...vertices,
    { timeMs: day.elapsedEndMs, y: vertices.at(-1)?.y ?? REST_Y },
  ];
}

/** One day's work and rest, drawn as in a paper work diary. */
export function WorkGraph({ day }: { day: WorkDay }): ReactNode {
  const colors = useColors();
  const midnight = parseInZone(day.id, useTimeZone());
  const vertices = listVertices(day);
  const currentY = vertices.at(-1)?.y;
  const getX = (timeMs: number): string =>
    `${((100 * (timeMs - day.startMs)) / (day.endMs - day.startMs)).toFixed(2)}%`;
  // A day on which daylight saving changes has columns of unequal width.
  const getColumnStartMs = (index: number): number =>
    midnight.set({ hour: index * HOURS_PER_COLUMN }).toMillis();

  return (
    <Row
      accessible
      role="img"
      aria-label={`${formatDuration(day.workMinutes)} of work, ${formatDuration(day.restMinutes)} of rest`}
      align="flex-start"
      gap="sm"
    >
      <Column gap="none" justify="space-around" style={styles.rowLabels}>
        <Text variant="caption" color="muted">
          Work
        </Text>
        <Text variant="caption" color="muted">
          Rest
        </Text>
      </Column>
      <Column grow gap="xxs">
        <Svg width="100%" height={HEIGHT}>
          {COLUMN_LABELS.map((label, index) => {
            const x = getX(getColumnStartMs(index));
            return <Line key={label} x1={x} x2={x} y2={HEIGHT} stroke={colors.border} />;
          })}
          {vertices.map((vertex, index) => {
            const previous = vertices[index - 1] ?? vertex;
            return (
              <Line
                key={index}
                x1={getX(previous.timeMs)}
                y1={previous.y}
                x2={getX(vertex.timeMs)}
                y2={vertex.y}
                stroke={colors.primaryText}
                strokeWidth={borderWidths.marker}
                strokeLinecap="round"
              />
            );
          })}
          {day.elapsedEndMs < day.endMs && (
            <Circle
              cx={getX(day.elapsedEndMs)}
              cy={currentY}
              r={MARKER_RADIUS}
              fill={currentY === WORK_Y ? colors.success : colors.info}
            />
          )}
        </Svg>
        <Row gap="none">
          {COLUMN_LABELS.map((label) => (
            <Text key={label} grow variant="caption" color="muted">
              {label}
            </Text>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ rowLabels: { minHeight: HEIGHT, minWidth: spacing.xxxl } });
