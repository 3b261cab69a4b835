import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FigureTile } from '@/components/ui/FigureTile';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { countRunJobs, type Board, type BoardDriver } from '@/services/board/board';
import { findDriverWait } from '@/services/board/driverStatus';
import { openRun } from '@/utils/runNavigation';
import { formatNumber } from '@/utils/textFormat';

export function BoardFigures({ board, date }: { board: Board; date: string }): ReactNode {
  const isToday = date === useToday();
  const unassignedCount = formatNumber(board.unassignedJobs.length);
  const formatDriverCount = (predicate: (driver: BoardDriver) => unknown): string =>
    formatNumber(board.drivers.filter(predicate).length);

  return (
    <Row gap="sm" align="stretch">
      <Row grow>
        {isToday ? (
          <FigureTile
            icon="people"
            label="On shift"
            value={formatDriverCount(({ shift }) => shift)}
          />
        ) : (
          <FigureTile
            icon="people"
            label="With work"
            value={formatDriverCount(({ run }) => countRunJobs(run) > 0)}
          />
        )}
      </Row>
      <Row grow>
        {isToday ? (
          <FigureTile
            icon="hourglass-outline"
            tone="warning"
            label="Waiting"
            value={formatDriverCount(findDriverWait)}
          />
        ) : (
          <FigureTile
            icon="person-add"
            tone="success"
            label="Available"
            value={formatDriverCount(({ run }) => countRunJobs(run) === 0)}
          />
        )}
      </Row>
      <Touchable
        aria-label={`Unassigned: ${unassignedCount}`}
        onPress={() => openRun(null, date)}
        style={styles.link}
      >
        <FigureTile icon="cube" tone="info" label="Unassigned" value={unassignedCount} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', borderRadius: radius.control },
});
