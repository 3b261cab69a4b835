/** The demo company's fleet and places. All names and addresses are invented. */

const TRUCK_AND_DOG = {
  configuration: 'Truck and dog',
  gmlKg: 50_500,
  cmlKg: 51_500,
  tareKg: 18_300,
  axleGroups: [
    { name: 'Steer', gmlKg: 6500, cmlKg: 6500 },
    { name: 'Drive', gmlKg: 17_000, cmlKg: 17_000 },
    { name: 'Dog front', gmlKg: 17_000, cmlKg: 17_000 },
    { name: 'Dog rear', gmlKg: 17_000, cmlKg: 17_000 },
  ],
};

const RIGID_TIPPER = {
  configuration: 'Rigid tipper',
  gmlKg: 23_000,
  cmlKg: 23_000,
  tareKg: 10_200,
  axleGroups: TRUCK_AND_DOG.axleGroups.slice(0, 2),
};

export const DEMO_VEHICLES = [
  { rego: 'XQ41TR', ...TRUCK_AND_DOG },
  { rego: 'XQ42TR', ...TRUCK_AND_DOG },
  { rego: 'XQ43TR', ...TRUCK_AND_DOG },
  { rego: 'XQ44TR', ...TRUCK_AND_DOG },
  { rego: 'XQ45TR', ...TRUCK_AND_DOG },
  { rego: 'XQ46TR', ...TRUCK_AND_DOG },
  { rego: 'XR12CM', ...TRUCK_AND_DOG, cmlEnrolled: true },
  { rego: 'XN08RG', ...RIGID_TIPPER },
];

export const DEMO_LOCATIONS = [
  { name: 'North Quarry', address: '120 Quarry Rd', lat: -33.697, lng: 151.085, radiusM: 200 },
  { name: 'River Sands', address: '45 River Rd', lat: -33.72, lng: 150.89, radiusM: 250 },
  { name: 'West Recycling', address: '9 Tip Rd', lat: -33.835, lng: 150.87, radiusM: 200 },
  { name: 'Harbour Link, Gate 2', address: '8 Wharf St', lat: -33.868, lng: 151.178, radiusM: 200 },
  { name: 'Eastern Plant', address: '2 Industry Dr', lat: -33.945, lng: 151.205, radiusM: 150 },
  {
    name: 'Airport Fill Site',
    address: '300 Perimeter Rd',
    lat: -33.925,
    lng: 150.99,
    radiusM: 400,
  },
];

export const DEMO_ROUTES = {
  roadBase: {
    customer: 'Example Civil',
    project: 'Harbour Link',
    origin: 'North Quarry',
    destination: 'Harbour Link, Gate 2',
    product: 'Road base',
    docketPrefix: 'NQ',
    notes: 'Call the spotter on UHF 14 before you reverse. Power lines over the east pad.',
  },
  sand: {
    customer: 'Sample Concrete',
    project: 'Plant supply',
    origin: 'River Sands',
    destination: 'Eastern Plant',
    product: 'Washed sand',
    docketPrefix: 'RS',
    notes: 'Tip in bay 3.',
  },
  fill: {
    customer: 'Demo Earthworks',
    project: 'Airport apron',
    origin: 'West Recycling',
    destination: 'Airport Fill Site',
    product: 'Crushed concrete',
    docketPrefix: 'WR',
    notes: '',
  },
};

export type DemoRoute = (typeof DEMO_ROUTES)[keyof typeof DEMO_ROUTES];
