import type { NewVendor } from '../../src/modules/vendors/schemas.ts';

export const DEMO_VENDORS = {
  plumber: { name: 'Balaji Plumbing', trade: 'Plumber', phone: '+919000000701' },
  electrician: { name: 'Ramesh Electricals', trade: 'Electrician', phone: '+919000000702' },
  lifts: { name: 'Deccan Lift Services', trade: 'Lift service', phone: '+919000000703' },
  tankers: { name: 'Sri Sai Water Tankers', trade: 'Water tanker', phone: '+919000000704' },
  security: { name: 'Garuda Security', trade: 'Security', phone: '+919000000705' },
  pestControl: { name: 'GreenShield Pest Control', trade: 'Pest control', phone: '+919000000706' },
} satisfies Record<string, NewVendor>;

export type DemoVendorKey = keyof typeof DEMO_VENDORS;
