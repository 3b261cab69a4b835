import { INPUT_PROBLEM_MESSAGES } from '@/constants/adminLabels';
import { MAX_IMPORT_ROWS } from '@/server/src/domain/limits';
import type {
  ImportCellProblem,
  ImportFileProblem,
  ImportRow,
  LocationDetails,
  VehicleDetails,
} from '@/services/api/generated/api.schemas';
import { describeLocation, describeVehicle, formatCentre, formatLabelledKg } from './adminFormat';
import { formatCount, formatNumber, joinDetails, joinWithAnd } from './textFormat';

const MAX_QUOTED_LENGTH = 40;

export function describeFileProblem({ code, rowNumber, headings = [] }: ImportFileProblem): string {
  switch (code) {
    case 'not_utf8':
      return "It isn't saved as CSV UTF-8. In your spreadsheet, choose Save As, then CSV UTF-8.";
    case 'invalid_quote':
      return `Row ${rowNumber} has a quotation mark that is unclosed or out of place.`;
    case 'missing_columns':
      return `The row of headings is missing ${joinWithAnd(headings)}.`;
    case 'repeated_columns':
      return `The columns ${joinWithAnd(headings)} mean the same thing. Rename or remove one.`;
    case 'no_rows':
      return 'It has no rows to import.';
    case 'too_many_rows':
      return `It has more than ${formatNumber(MAX_IMPORT_ROWS)} rows. Split it into smaller files.`;
  }
}

function describeCellProblem({ heading, text, problem }: ImportCellProblem): string {
  const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return `${heading} ${text ? `“${excerpt}”` : 'is empty'}: ${INPUT_PROBLEM_MESSAGES[problem]}`;
}

export function listRowProblems({ status, problems }: ImportRow): string[] {
  if (status === 'repeated') return ['An earlier row has the same one, and that row is used.'];
  if (status === 'misaligned') {
    return ["Its cells don't line up with the headings. Look for a missing or extra comma."];
  }
  return problems.map(describeCellProblem);
}

/** Shows the values as they were read, so that the admin can check them before importing. */
export function describeImportedValues(details: VehicleDetails | LocationDetails): string {
  if (!('rego' in details)) return joinDetails(describeLocation(details), formatCentre(details));
  const { cmlKg, cmlEnrolled, tareKg, axleGroups } = details;
  return joinDetails(
    describeVehicle(details),
    formatLabelledKg('CML', cmlKg),
    cmlEnrolled && 'Enrolled',
    tareKg !== null && formatLabelledKg('Tare', tareKg),
    axleGroups.length > 0 && formatCount(axleGroups.length, 'axle group'),
  );
}
