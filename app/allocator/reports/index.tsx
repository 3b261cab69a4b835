import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StackHeader } from '@/components/ui/Headers';
import { LinkCard } from '@/components/ui/LinkCard';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { REPORT_LABELS } from '@/constants/reportLabels';
import type { ReportName } from '@/server/src/domain/reports';

const SECTIONS: Record<string, ReportName[]> = {
  Billing: ['loads', 'waits'],
  Compliance: ['work-rest', 'mass', 'checklists'],
};

export default function ReportsRoute(): ReactNode {
  return (
    <Screen header={<StackHeader title="Reports" />}>
      {Object.entries(SECTIONS).map(([title, reportNames]) => (
        <Fragment key={title}>
          <SectionHeading>{title}</SectionHeading>
          {reportNames.map((name) => (
            <LinkCard
              key={name}
              {...REPORT_LABELS[name]}
              onPress={() => router.push(`/allocator/reports/${name}`)}
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
