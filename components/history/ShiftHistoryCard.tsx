import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatTotals } from '@/components/reports/reportFormat';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ItemRow } from '@/components/ui/ItemRow';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useToday } from '@/hooks/useClock';
import { sumTonnes } from '@/server/src/domain/reports';
import type { LoadRow, ShiftHistoryRow } from '@/services/api/generated/api.schemas';
import { formatDay, formatTime, formatTimeRange, getLocalDate } from '@/utils/dateFormat';
import { formatJobNumber } from '@/utils/jobFormat';
import { formatCount, formatNumber, joinDetails } from '@/utils/textFormat';

function LoadLink({ load }: { load: LoadRow }): ReactNode {
  const timeZone = useTimeZone();
  const route = [load.originName, load.destinationName].filter(Boolean).join(' → ');
  return (
    <>
      <Divider />
      <Touchable onPress={() => router.push(`/driver/history/${load.id}`)}>
        <Row gap="sm" style={styles.load}>
          <Column grow gap="none">
            <Text variant="label">{route || load.customer}</Text>
            <Text variant="caption" color="muted">
              {joinDetails(formatTime(load.at, timeZone), formatJobNumber(load), load.docketNo)}
            </Text>
          </Column>
          <Text variant="label" align="right">
            {formatTotals(load.lines)}
          </Text>
          <Icon name="chevron-forward" color="muted" />
        </Row>
      </Touchable>
    </>
  );
}

export function ShiftHistoryCard({ shift }: { shift: ShiftHistoryRow }): ReactNode {
  const { at: startAt, endAt, rego, loads } = shift;
  const timeZone = useTimeZone();
  const day = formatDay(getLocalDate(startAt, timeZone), useToday());
  const tonnes = sumTonnes(loads.flatMap((load) => load.lines));
  return (
    <Card padding="md" gap="sm">
      <ItemRow
        icon={endAt ? 'calendar-outline' : 'time-outline'}
        tone={endAt ? 'primary' : 'success'}
        title={joinDetails(day, rego)}
        detail={
          endAt
            ? formatTimeRange(startAt, endAt, timeZone)
            : `On shift since ${formatTime(startAt, timeZone)}`
        }
        trailing={
          <Column gap="xxs" align="flex-end">
            <Text variant="item">{formatCount(loads.length, 'load')}</Text>
            {tonnes > 0 && <Text color="muted">{formatNumber(tonnes)} t</Text>}
          </Column>
        }
      />
      {loads.map((load) => (
        <LoadLink key={load.id} load={load} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ load: { minHeight: sizes.touchTarget } });
