import type { ChecklistItemKind, ChecklistType } from '@/server/src/domain/checklists';
import { MAX_FATIGUE_PERIOD_DAYS } from '@/server/src/domain/companySettings';
import type { InputProblem } from '@/server/src/domain/inputProblems';
import {
  MAX_FENCE_RADIUS_M,
  MAX_NAME_LENGTH,
  MIN_FENCE_RADIUS_M,
} from '@/server/src/domain/limits';
import type { ReferenceType } from '@/server/src/domain/referenceData';
import { MAX_REGO_LENGTH } from '@/server/src/domain/vehicleDetails';
import { formatNumber } from '@/utils/textFormat';
import type { IconName } from './icons';

interface ReferenceLabels {
  title: string;
  noun: string;
  icon: IconName;
  listPath: string;
  emptyMessage: string;
  archiveMessage: string;
}

export const REFERENCE_LABELS: Record<ReferenceType, ReferenceLabels> = {
  vehicles: {
    title: 'Vehicles',
    noun: 'vehicle',
    icon: 'bus-outline',
    listPath: '/admin/vehicles',
    emptyMessage: 'Add your first vehicle, so that a driver can start a shift in it.',
    archiveMessage: "Drivers can't choose an archived vehicle. Its shifts and records are kept.",
  },
  locations: {
    title: 'Locations',
    noun: 'location',
    icon: 'location-outline',
    listPath: '/admin/locations',
    emptyMessage: 'Add your first location: a quarry, plant or site where you load or tip.',
    archiveMessage: "An archived location isn't offered for new jobs. Jobs that have it keep it.",
  },
  projects: {
    title: 'Projects',
    noun: 'project',
    icon: 'briefcase-outline',
    listPath: '/admin/projects',
    emptyMessage: 'Add your first project to group its jobs and share its documents with drivers.',
    archiveMessage: "An archived project isn't offered for new jobs. Jobs that have it keep it.",
  },
  checklistTemplates: {
    title: 'Checklists',
    noun: 'checklist',
    icon: 'clipboard-outline',
    listPath: '/admin/checklists',
    emptyMessage: "Add your first checklist. A shift can't start without a pre-start.",
    archiveMessage:
      "Drivers aren't asked an archived checklist, even on jobs that required it. Past results are kept.",
  },
};

export const CHECKLIST_TYPE_LABELS: Record<ChecklistType, { label: string; usage: string }> = {
  prestart: { label: 'Pre-start', usage: 'Before every shift' },
  load_restraint: { label: 'Load restraint', usage: 'After loading, if the job requires it' },
  risk: { label: 'Risk assessment', usage: 'At the drop, if the job requires it' },
  fatigue: { label: 'Fatigue', usage: 'After every pre-start' },
  cml: { label: 'Concessional mass', usage: 'After weighing a CML vehicle' },
};

export const CHECKLIST_ITEM_KIND_LABELS: Record<ChecklistItemKind, string> = {
  bool: 'Yes/no',
  number: 'Number',
  text: 'Text',
  photo: 'Photo',
};

export const INPUT_PROBLEM_MESSAGES: Record<InputProblem, string> = {
  required: 'Fill this in',
  too_long: `Use at most ${MAX_NAME_LENGTH} characters`,
  repeated_value: 'This is the same as an earlier one',
  invalid_rego: `Use up to ${MAX_REGO_LENGTH} letters and digits, like XQ41TR`,
  invalid_boolean: 'Use Yes or No',
  invalid_mass: 'Use whole kilograms, like 42500',
  mass_too_small: 'That looks like tonnes. Use kilograms, like 42500.',
  mass_too_large: 'That is too heavy for a truck. Check the digits and the unit.',
  cml_below_gml: "The CML can't be less than the GML",
  tare_not_below_gml: 'The tare must be less than the GML',
  invalid_radius: `Use whole metres from ${MIN_FENCE_RADIUS_M} to ${formatNumber(MAX_FENCE_RADIUS_M)}`,
  invalid_coordinates: 'Use a latitude and a longitude, like -33.86, 151.21',
  swapped_coordinates: 'These look swapped. Latitude comes first, like -33.86, 151.21.',
  link_without_coordinates:
    "This link doesn't hold coordinates. Drop a pin in the map app and copy its numbers.",
  max_below_min: "The highest can't be less than the lowest",
  period_too_long: `A period can be up to ${MAX_FATIGUE_PERIOD_DAYS} days`,
  period_too_short: 'The period must be long enough for the work and the rest',
};
