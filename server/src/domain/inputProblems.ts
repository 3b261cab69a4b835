/** Why an admin's input is refused. The forms, the API and the CSV import share these codes. */
export const INPUT_PROBLEMS = [
  'required',
  'too_long',
  'repeated_value',
  'invalid_rego',
  'invalid_boolean',
  'invalid_mass',
  'mass_too_small',
  'mass_too_large',
  'cml_below_gml',
  'tare_not_below_gml',
  'invalid_radius',
  'invalid_coordinates',
  'swapped_coordinates',
  'link_without_coordinates',
  'max_below_min',
  'period_too_long',
  'period_too_short',
] as const;
export type InputProblem = (typeof INPUT_PROBLEMS)[number];

export type ParseResult<Value> = { value: Value; problem?: never } | { problem: InputProblem };

export interface FieldProblem {
  path: (string | number)[];
  problem: InputProblem;
}
