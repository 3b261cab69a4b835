import { parse } from 'csv-parse/sync';
import { requireSuccess } from './apiClient.ts';

export async function getReport(client, path, query) {
  return requireSuccess(await client.get(`/reports/${path}?${new URLSearchParams(query)}`));
}

/** Returns the records of an export, keyed by header. */
export async function getCsvRecords(client, reportName, query) {
  return parse(await getReport(client, `${reportName}/export`, query), {
    bom: true,
    columns: true,
  });
}
