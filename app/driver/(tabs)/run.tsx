import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FatigueBanner } from '@/components/fatigue/FatigueBanner';
import { RestBadge } from '@/components/fatigue/RestBadge';
import { RunJobs } from '@/components/run/RunJobs';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { LocationNotice } from '@/components/tracking/LocationNotice';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { CurrentWaitBanner } from '@/components/waits/WaitBanner';
import { useDriverRun } from '@/hooks/jobs/useDriverRun';
import { useSession } from '@/hooks/session/useSession';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';
import { useAreRecordsLoaded, useRecord } from '@/hooks/sync/useRecords';
import { sumDeliveredTonnes } from '@/server/src/domain/reports';
import { formatCount, formatNumber, joinDetails } from '@/utils/textFormat';

export default function RunRoute(): ReactNode {
  const run = useDriverRun(useSession().userId);
  const isLoaded = useAreRecordsLoaded();
  const shift = useActiveShift();
  const vehicle = useRecord('vehicles', shift?.vehicleId);
  const completedCount = run.completedJobs.length;
  const jobCount = completedCount + run.unfinishedJobs.length;
  const tonnes = sumDeliveredTonnes(run.completedJobs);
  const subtitle = joinDetails(
    vehicle?.rego ?? 'Not signed on',
    jobCount > 0 && `${completedCount} of ${formatCount(jobCount, 'load')}`,
    tonnes > 0 && `${formatNumber(tonnes)}\u00A0t`,
  );

  return (
    <Screen
      // A new current job resets the scroll offset, so that its card is in view.
      key={run.currentJob?.id}
      scrollable={!isLoaded}
      header={
        <TabHeader
          title="Your run"
          subtitle={subtitle}
          link={shift && { label: 'My vehicle', onPress: () => router.push('/driver/vehicle') }}
          trailing={<RestBadge />}
        />
      }
    >
      <FirstSyncState>
        <RunJobs
          run={run}
          banners={
            <>
              <SyncBanner />
              <FatigueBanner />
              <LocationNotice />
              <CurrentWaitBanner />
            </>
          }
        />
      </FirstSyncState>
    </Screen>
  );
}
