/** Test logins of the demo company. The app's dev entry lists them on the sign-in screen. */

export const DEMO_PASSWORD = 'tareline-demo';

export function buildDemoEmail(name: string): string {
  return `${name.toLowerCase().replace(' ', '.')}@example.com`;
}

export const DEMO_LOGINS = [
  { name: 'Driver One', description: 'Part-way through a run' },
  { name: 'Driver Six', description: 'Not signed on yet' },
  { name: 'Allocator One', description: 'Plans and watches the day' },
  { name: 'Admin One', description: 'Allocator with admin rights' },
];
