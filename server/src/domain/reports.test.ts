import { expect, test } from 'vitest';
import { sumDeliveredTonnes } from './reports.ts';

test('counts the planned tonnes of a job that required no quantities', () => {
  const job = { steps: [], corrections: [], loadLines: [{ plannedQty: 20, unit: 't' }] };
  expect(sumDeliveredTonnes([job])).toBe(20);
});
