import { CHECKLIST_ITEM_KIND_LABELS, CHECKLIST_TYPE_LABELS } from '@/constants/adminLabels';
import type { ChecklistItem } from '@/server/src/domain/checklists';
import { formatKg } from '@/server/src/domain/mass';
import type {
  LocationDetails,
  TemplateDetails,
  VehicleDetails,
} from '@/services/api/generated/api.schemas';
import { formatCount, formatNumber, joinDetails } from './textFormat';

/** Example: "GML 42,500 kg", with spaces that do not wrap. */
export function formatLabelledKg(label: string, massKg: number): string {
  return `${label} ${formatKg(massKg)}`.replace(/ /g, '\u00a0');
}

/** Example: "33.86° S, 151.2° E". The hemispheres reveal a lost minus sign. */
export function formatCentre({ lat, lng }: Pick<LocationDetails, 'lat' | 'lng'>): string {
  if (lat === null || lng === null) return 'No coordinates';
  return `${Math.abs(lat)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lng)}° ${lng < 0 ? 'W' : 'E'}`;
}

export function describeVehicle({ configuration, gmlKg }: VehicleDetails): string {
  return joinDetails(configuration, formatLabelledKg('GML', gmlKg));
}

export function describeLocation({ address, lat, radiusM }: LocationDetails): string {
  return joinDetails(address, lat !== null && `${formatNumber(radiusM)} m fence`);
}

export function describeTemplate({ name, type, items }: TemplateDetails): string {
  const { label } = CHECKLIST_TYPE_LABELS[type];
  return joinDetails(label !== name && label, formatCount(items.length, 'item'));
}

function formatPassingRange({ min, max, unit }: ChecklistItem): string {
  const [lowest, highest] = [min, max].map((value) => value?.toLocaleString('en-AU'));
  const suffix = unit ? ` ${unit}` : '';
  if (lowest && highest) return `Passes from ${lowest} to ${highest}${suffix}`;
  if (lowest) return `Passes from ${lowest}${suffix}`;
  if (highest) return `Passes up to ${highest}${suffix}`;
  return unit ? `Number in ${unit}` : 'Number';
}

/** Examples: "Passes on Yes", "Passes from 650 to 850 kPa", "Photo". */
export function describeExpectedAnswer(item: ChecklistItem): string {
  if (item.kind === 'bool') return `Passes on ${item.expectedValue === false ? 'No' : 'Yes'}`;
  return item.kind === 'number' ? formatPassingRange(item) : CHECKLIST_ITEM_KIND_LABELS[item.kind];
}
