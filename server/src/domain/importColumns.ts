import { DISTANCE_UNIT_FACTORS } from './fenceRadius.ts';
import type { UnitFactors } from './measureParsing.ts';
import { MASS_UNIT_FACTORS, MAX_AXLE_GROUPS } from './vehicleDetails.ts';

export const IMPORT_TYPES = ['vehicles', 'locations'] as const;
export type ImportType = (typeof IMPORT_TYPES)[number];

export interface ImportColumn {
  /** The path of the field that the column fills. */
  key: string;
  heading: string;
  aliases: string[];
  isRequired?: boolean;
  /** The units that may follow the heading, as in "GML (t)". */
  units?: UnitFactors;
}

function defineMassColumn(key: string, heading: string, aliases: string[] = []): ImportColumn {
  return { key, heading, aliases, units: MASS_UNIT_FACTORS };
}

function defineAxleColumns(index: number): ImportColumn[] {
  const prefix = `Axle ${index + 1}`;
  return [
    { key: `axleGroups.${index}.name`, heading: `${prefix} name`, aliases: [prefix] },
    defineMassColumn(`axleGroups.${index}.gmlKg`, `${prefix} GML`),
    defineMassColumn(`axleGroups.${index}.cmlKg`, `${prefix} CML`),
  ];
}

export const IMPORT_COLUMNS: Record<ImportType, ImportColumn[]> = {
  vehicles: [
    {
      key: 'rego',
      heading: 'Rego',
      aliases: ['Rego no', 'Rego number', 'Registration', 'Registration number', 'Number plate'],
      isRequired: true,
    },
    {
      key: 'configuration',
      heading: 'Configuration',
      aliases: ['Config', 'Type', 'Vehicle type'],
      isRequired: true,
    },
    {
      ...defineMassColumn('gmlKg', 'GML', ['General mass limit', 'General limit']),
      isRequired: true,
    },
    defineMassColumn('cmlKg', 'CML', ['Concessional mass limit', 'Concessional limit']),
    { key: 'cmlEnrolled', heading: 'CML enrolled', aliases: ['Enrolled', 'Enrolled in CML'] },
    defineMassColumn('tareKg', 'Tare', ['Tare mass', 'Tare weight']),
    ...Array.from({ length: MAX_AXLE_GROUPS }, (_, index) => defineAxleColumns(index)).flat(),
  ],
  locations: [
    {
      key: 'name',
      heading: 'Name',
      aliases: ['Location name', 'Site name', 'Location', 'Site'],
      isRequired: true,
    },
    { key: 'address', heading: 'Address', aliases: ['Street address', 'Site address'] },
    { key: 'lat', heading: 'Latitude', aliases: ['Lat'] },
    { key: 'lng', heading: 'Longitude', aliases: ['Lng', 'Lon', 'Long'] },
    { key: 'coordinates', heading: 'Coordinates', aliases: ['GPS', 'Lat long', 'Map link'] },
    { key: 'radiusM', heading: 'Radius', aliases: ['Fence radius'], units: DISTANCE_UNIT_FACTORS },
  ],
};
