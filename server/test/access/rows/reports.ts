import { DateTime } from 'luxon';
import { ALLOCATOR_ONLY, DRIVER_ONLY } from '../policies.ts';

/** A report on yesterday and today, narrowed by the filters that `buildFilters` returns. */
function defineReportRow(buildFilters = () => ({})) {
  return {
    ...ALLOCATOR_ONLY,
    buildRequest(scenario) {
      const today = DateTime.now().setZone(scenario.company.timeZone);
      const range = { from: today.minus({ days: 1 }).toISODate(), to: today.toISODate() };
      return { query: { ...range, ...buildFilters(scenario) } };
    },
  };
}

const summaryRow = defineReportRow();
const loadRow = defineReportRow(({ completedJob }) => ({ customer: completedJob.customer }));
const waitRow = defineReportRow(({ company }) => ({ locationId: company.destination.id }));
const complianceRow = defineReportRow(() => ({ show: 'all' }));

export const reportRows = {
  getLoadSummary: summaryRow,
  listLoadRows: loadRow,
  exportLoads: loadRow,
  getWaitSummary: summaryRow,
  listWaitRows: waitRow,
  exportWaits: waitRow,
  getMassSummary: summaryRow,
  listMassRows: complianceRow,
  exportMassRecords: complianceRow,
  getChecklistSummary: summaryRow,
  listChecklistRows: complianceRow,
  exportChecklists: complianceRow,
  getWorkRestSummary: summaryRow,
  listWorkWeeks: defineReportRow(({ company }) => ({ driverId: company.driver.id })),
  exportWorkRest: summaryRow,
  listShiftHistory: { ...DRIVER_ONLY, buildRequest: () => ({}) },
};
