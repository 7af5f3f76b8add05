import type { RequestState } from '../../src/modules/requests/schemas.ts';
import type { DemoVendorKey } from './demo-vendors.ts';

export interface DemoRequestUpdate {
  daysAgo: number;
  state?: RequestState;
  note?: string;
  vendorKey?: DemoVendorKey;
  cost?: number;
}

export interface DemoRequest {
  daysAgo: number;
  flatLabel: string;
  title: string;
  description: string;
  updates?: DemoRequestUpdate[];
}

/** Members are identified by the labels of the flats that they own. The first one paid. */
export interface DemoSplit {
  daysAgo: number;
  title: string;
  total: number;
  flatLabels: [string, ...string[]];
  settledFlatLabels: string[];
}

export const DEMO_ANNOUNCEMENTS = [
  {
    daysAgo: 48,
    pinned: true,
    title: 'Parking rules for visitors',
    body: 'Visitors may park only in the three marked slots near the main gate.\n\nPlease keep the ramp clear at all times, so that the water tanker and an ambulance can come in.',
  },
  {
    daysAgo: 19,
    title: 'Separate wet and dry waste',
    body: 'The municipal van no longer takes mixed waste. Use the green bin for kitchen waste and the blue bin for paper and plastic.',
  },
  {
    daysAgo: 6,
    title: 'General body meeting next month',
    body: 'We meet on the first Sunday at 10:30 am in the parking area.\n\nAgenda:\n1. Accounts for the year so far\n2. Renewing the lift contract\n3. Quotes for painting',
  },
  {
    daysAgo: 1,
    title: 'No water on Sunday, 10 am to 2 pm',
    body: 'Both overhead tanks are being cleaned. Please store enough water on Saturday night.\n\nRun your taps for a minute when the supply returns.',
  },
];

export const DEMO_REQUESTS: DemoRequest[] = [
  {
    daysAgo: 52,
    flatLabel: 'B-302',
    title: 'Intercom has no dial tone',
    description: 'We cannot call the gate.',
    updates: [{ daysAgo: 50, state: 'closed', note: 'A cable was loose at the gate.' }],
  },
  {
    daysAgo: 16,
    flatLabel: 'B-302',
    title: 'Seepage on the bathroom ceiling',
    description: 'The damp patch above the geyser has doubled in a week, and the paint is peeling.',
    updates: [
      {
        daysAgo: 15,
        state: 'in_progress',
        vendorKey: 'plumber',
        note: 'The plumber will check the common pipe tomorrow.',
      },
      { daysAgo: 13, state: 'done', cost: 185_000, note: 'A cracked joint was replaced.' },
    ],
  },
  {
    daysAgo: 9,
    flatLabel: 'A-202',
    title: 'Lift door closes too fast',
    description: 'My mother cannot get in with her walker.',
  },
  {
    daysAgo: 4,
    flatLabel: 'B-302',
    title: 'Corridor light keeps flickering',
    description: 'The tube light outside our door, on the third floor.',
    updates: [
      {
        daysAgo: 2,
        state: 'in_progress',
        vendorKey: 'electrician',
        note: 'A new fitting is ordered.',
      },
    ],
  },
  {
    daysAgo: 3,
    flatLabel: 'A-104',
    title: 'Low water pressure in the kitchen',
    description: 'Only a trickle between 7 and 9 in the morning.',
  },
  {
    daysAgo: 0,
    flatLabel: 'B-101',
    title: 'Drain overflowing near parking',
    description: 'Beside slot 14, since last night.',
  },
];

export const DEMO_SPLITS: DemoSplit[] = [
  {
    daysAgo: 64,
    title: 'Festival lights and sweets',
    total: 640_000,
    flatLabels: ['A-102', 'A-101', 'B-302', 'B-203'],
    settledFlatLabels: ['A-101', 'B-302', 'B-203'],
  },
  {
    daysAgo: 17,
    title: 'Van for the Srisailam trip',
    total: 1_250_000,
    flatLabels: ['A-101', 'A-103', 'B-302', 'A-104', 'A-201'],
    settledFlatLabels: ['A-103', 'A-201'],
  },
  {
    daysAgo: 5,
    title: 'Terrace dinner',
    total: 500_000,
    flatLabels: ['B-302', 'A-101', 'A-102', 'A-202', 'B-101', 'B-203'],
    settledFlatLabels: ['A-102'],
  },
];
