import type { ReactNode } from 'react';
import { CorrectionLink } from '@/components/fatigue/CorrectionLink';
import { FatigueGaugeCard } from '@/components/fatigue/FatigueGaugeCard';
import { PeriodTotalsCard } from '@/components/fatigue/PeriodTotalsCard';
import { ShiftActions } from '@/components/fatigue/ShiftActions';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { Banner } from '@/components/ui/Banner';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useFatigue } from '@/hooks/fatigue/useFatigue';
import { useSession } from '@/hooks/session/useSession';
import { goBack } from '@/utils/navigation';

/** Opens in place of Start job or Depart while fatigue stops them, and from the rest banner. */
export default function RestNoticeRoute(): ReactNode {
  const fatigue = useFatigue(useSession().userId);
  const isBlocked = fatigue.blockedUntil !== null;
  return (
    <Screen
      header={<StackHeader title="Rest" onClose={goBack} />}
      footer={<ShiftActions status={fatigue.status} onRestEnded={goBack} />}
    >
      <FirstSyncState>
        {isBlocked && (
          <Banner
            tone="danger"
            icon="hand-left-outline"
            title="You must rest before you drive"
            message="You've reached your work limit, so you can't depart or start a job. You can still arrive and unload."
          />
        )}
        {!isBlocked && fatigue.status === 'resting' && (
          <Banner
            tone="info"
            icon="cafe-outline"
            title="You're on a rest"
            message="End it before you depart or start a job."
          />
        )}
        <FatigueGaugeCard fatigue={fatigue} />
        <CorrectionLink />
        <PeriodTotalsCard totals={fatigue.totals} />
      </FirstSyncState>
    </Screen>
  );
}
