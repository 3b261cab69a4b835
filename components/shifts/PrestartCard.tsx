import { useState, type ReactNode } from 'react';
import { AnswerList } from '@/components/checklists/AnswerList';
import { Icon } from '@/components/ui/Icon';
import { LinkCard } from '@/components/ui/LinkCard';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useToday } from '@/hooks/useClock';
import type { ChecklistResult } from '@/services/api/generated/api.schemas';
import { formatDayAndTime } from '@/utils/dateFormat';
import { formatCount, joinDetails } from '@/utils/textFormat';

/** The shift's pre-start, which expands to its answers. */
export function PrestartCard({ prestart }: { prestart: ChecklistResult }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const completedTime = formatDayAndTime(prestart.completedAt, useTimeZone(), useToday());
  return (
    <>
      <LinkCard
        icon="clipboard-outline"
        tone="success"
        title={`${prestart.name} passed`}
        detail={joinDetails(completedTime, formatCount(prestart.answers.length, 'item'))}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <AnswerList answers={prestart.answers} />}
    </>
  );
}
