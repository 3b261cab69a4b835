import { describe, expect, test } from 'vitest';
import { parseImportFile } from './importPreview.ts';

const HEADER = 'Rego,Configuration,GML,CML,CML enrolled,Tare';
const FIRST_ROW = 'XQ41TR,Truck and dog,50500,51500,yes,18300';
const SECOND_ROW = 'XN08RG,Rigid tipper,23000,,no,';
const CLEAN_FILE = `${HEADER}\n${FIRST_ROW}\n${SECOND_ROW}\n`;

const EXPECTED_VEHICLES = [
  {
    rego: 'XQ41TR',
    configuration: 'Truck and dog',
    gmlKg: 50_500,
    cmlKg: 51_500,
    cmlEnrolled: true,
    tareKg: 18_300,
    axleGroups: [],
  },
  {
    rego: 'XN08RG',
    configuration: 'Rigid tipper',
    gmlKg: 23_000,
    cmlKg: 23_000,
    cmlEnrolled: false,
    tareKg: null,
    axleGroups: [],
  },
];

function parseVehicles(content) {
  return parseImportFile(Buffer.from(content), 'vehicles');
}

function parseLocations(content) {
  return parseImportFile(Buffer.from(content), 'locations');
}

describe('a vehicle file', () => {
  test.each(
    Object.entries({
      'no quirks': CLEAN_FILE,
      'a BOM and quoted cells': `\ufeff${CLEAN_FILE.replace(/[^,\n]+/g, '"$&"')}`,
      'CRLF line ends': CLEAN_FILE.replaceAll('\n', '\r\n'),
      'mixed line ends': `${HEADER}\r\n${FIRST_ROW}\r${SECOND_ROW}`,
      semicolons: CLEAN_FILE.replaceAll(',', ';'),
      'a sep line': `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`,
      tabs: CLEAN_FILE.replaceAll(',', '\t'),
      'padded cells': CLEAN_FILE.replaceAll(',', '\u00a0, \u200b'),
      'trailing delimiters': CLEAN_FILE.replaceAll('\n', ',,\n'),
      'title rows': `Fleet list; January, 2027\nRego\n\n${CLEAN_FILE}`,
      'empty rows': `\n${HEADER}\n,,,,,\n${FIRST_ROW}\n\n \n${SECOND_ROW}\n,,,,,\n`,
      'a repeated header': `${HEADER}\n${FIRST_ROW}\n${HEADER}\n${SECOND_ROW}`,
      'other heading spellings': CLEAN_FILE.replace(
        HEADER,
        'REGISTRATION, vehicle_type ,gmlKg,CML (kg),CML Enrolled?,tare  weight',
      ),
      'reordered and extra columns':
        'Tare,Notes,GML,Rego,CML enrolled,CML,Configuration\n18300,"Red, new",50500,xq-41-tr,TRUE,51500,Truck and dog\nN/A,,23000,xn 08 rg,N,-,Rigid tipper',
      'thousands commas': CLEAN_FILE.replace(/(\d\d)(\d{3})/g, '"$1,$2"'),
      'thousands dots': CLEAN_FILE.replace(/(\d\d)(\d{3})/g, '$1.$2'),
      'tonnes and decimal commas':
        'Rego;Configuration;GML (t);CML (t);CML enrolled;Tare\nXQ41TR;Truck and dog;50,5;51,5;1;18,3 t\nXN08RG;Rigid tipper;23;;0;',
    }),
  )('with %s gives the same vehicles', (_description, content) => {
    expect(parseVehicles(content).rows.map(({ details }) => details)).toEqual(EXPECTED_VEHICLES);
  });

  test('orders axle groups by their numbers', () => {
    const content =
      'Rego,Type,GML,Axle 2 name,Axle 2 GML,Axle 2 CML,Axle 1 name,Axle 1 GML\nA1,Rigid,23000,Drive,16500,17000,Steer,6500';
    expect(parseVehicles(content).rows[0].details.axleGroups).toEqual([
      { name: 'Steer', gmlKg: 6500, cmlKg: 6500 },
      { name: 'Drive', gmlKg: 16_500, cmlKg: 17_000 },
    ]);
  });

  test.each([
    ['A1,Semi,42.5,,no,', { heading: 'GML', text: '42.5', problem: 'mass_too_small' }],
    ['A1,Semi,#DIV/0!,,no,', { heading: 'GML', text: '#DIV/0!', problem: 'invalid_mass' }],
    ['A1,,42500,,no,', { heading: 'Configuration', text: '', problem: 'required' }],
    ['A1,Semi,42500,40000,no,', { heading: 'CML', text: '40000', problem: 'cml_below_gml' }],
    ['A1,Semi,42500,,x,', { heading: 'CML enrolled', text: 'x', problem: 'invalid_boolean' }],
  ])('names the row, the column and the cause for %j', (row, problem) => {
    const content = `Fleet\n\n${HEADER}\nB2,"Two\nlines",42500,,no,\n,,,,,\n${row}`;
    expect(parseVehicles(content).rows[1]).toEqual({
      rowNumber: 6,
      name: 'A1',
      status: 'invalid',
      problems: [problem],
    });
  });

  test.each(['A1,Semi,42500,,no,15,000', 'A1,Semi,4250'])('marks %j as misaligned', (row) => {
    expect(parseVehicles(`${HEADER}\n${row}`).rows[0].status).toBe('misaligned');
  });

  test('marks the second row with a rego as repeated', () => {
    const { rows } = parseVehicles(`${CLEAN_FILE}xq 41 tr,Semi,42500,,no,`);
    expect(rows.map(({ status }) => status)).toEqual(['new', 'new', 'repeated']);
  });

  test('lists the headings that it ignores', () => {
    const content = 'Rego,Type,GML,Tare (lb),Colour\nA1,Semi,42500,33000,Red';
    expect(parseVehicles(content).ignoredHeadings).toEqual(['Tare (lb)', 'Colour']);
  });

  test.each([
    [
      'Windows-1252 text',
      Buffer.from(`${CLEAN_FILE}A1,Café,42500,,no,`, 'latin1'),
      { code: 'not_utf8' },
    ],
    ['UTF-16 text', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le'), { code: 'not_utf8' }],
    ['no content', '', { code: 'no_rows' }],
    ['only a header', HEADER, { code: 'no_rows' }],
    ['no GML column', 'Rego,Type\nA1,Semi', { code: 'missing_columns', headings: ['GML'] }],
    [
      'two GML columns',
      'Rego,Type,GML,GML (t)\nA1,Semi,42500,43',
      { code: 'repeated_columns', headings: ['GML', 'GML (t)'] },
    ],
    [
      'an unclosed quote',
      `${HEADER}\n\nA1,"Semi,42500,,no,\n${FIRST_ROW}`,
      { code: 'invalid_quote', rowNumber: 3 },
    ],
  ])('with %s is refused', (_description, content, fileProblem) => {
    expect(parseVehicles(content)).toEqual({ fileProblem, ignoredHeadings: [], rows: [] });
  });
});

describe('a location file', () => {
  test.each([
    'Name,Latitude,Longitude\nCafé Pit,-33.86,151.2',
    'Site;Lng;Lat;Radius (km)\nCafe\u0301 Pit;151,2;−33,86;0,2',
    'Name,Latitude,Longitude\nCafé Pit,(33.86),151.2',
    `Name,Lat,Long\nCafé Pit,33°51'36"S,151°12'00"E`,
    'Name,Coordinates,Radius\nCafé Pit,"-33.86, 151.2",200 m',
    'Name,Map link\nCafé Pit,"https://www.google.com/maps/@-33.86,151.2,15z"',
  ])('reads %j', (content) => {
    expect(parseLocations(content).rows[0].details).toEqual({
      name: 'Café Pit',
      address: '',
      lat: -33.86,
      lng: 151.2,
      radiusM: 200,
    });
  });

  test('accepts a location without coordinates', () => {
    expect(parseLocations('Name,Lat,Lng\nPit,,').rows).toMatchObject([
      { status: 'new', details: { lat: null, lng: null } },
    ]);
  });

  test.each([
    [
      'Pit,151.2,-33.86,',
      { heading: 'Lat, Lng', text: '151.2, -33.86', problem: 'swapped_coordinates' },
    ],
    ['Pit,-33.86,,', { heading: 'Lng', text: '', problem: 'required' }],
    ['Pit,-33.86,151.2,20', { heading: 'Radius', text: '20', problem: 'invalid_radius' }],
  ])('names the cause for %j', (row, problem) => {
    expect(parseLocations(`Name,Lat,Lng,Radius\n${row}`).rows[0].problems).toEqual([problem]);
  });

  test('is refused with 5,001 rows', () => {
    expect(parseLocations(`Name\n${'Pit\n'.repeat(5001)}`).fileProblem).toEqual({
      code: 'too_many_rows',
    });
  });
});
