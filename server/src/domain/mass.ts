/** The limits that applied to a vehicle when it was weighed. */
export interface MassLimits {
  scheme: 'gml' | 'cml';
  grossKg: number;
  axleGroups: { name: string; limitKg: number }[];
}
