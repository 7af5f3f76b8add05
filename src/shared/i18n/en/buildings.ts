export const buildings = {
  roles: {
    admin: 'Admin',
    resident: 'Resident',
    caretaker: 'Caretaker',
  },
  flatRoles: {
    owner: 'Owner of {{flatLabel}}',
    tenant: 'Tenant of {{flatLabel}}',
  },
  join: {
    title: 'Join your building',
    subtitle: 'Use the code from your invite',
    code: 'Join code',
    hint: "A code works once, for 7 days, and only for the mobile number on the flat list. Ask your committee or your flat's owner for one.",
    action: 'Join',
    joined: 'You joined {{name}}',
    committeeHeading: 'On the committee?',
  },
  picker: {
    title: 'Your buildings',
    subtitle: 'Pick one to open',
    current: 'Open',
    addHeading: 'Add a building',
    joinWithCode: 'Join with a code',
  },
  create: {
    title: 'Create building',
    description: 'Set up your flats and monthly dues',
    steps: {
      details: 'Name and money',
      layout: 'Blocks and flats',
      preview: 'Check your flats',
    },
    name: 'Building name',
    dueAmount: 'Monthly due per flat',
    startMonth: 'Start month',
    startMonthHint: 'Every flat is billed from this month on.',
    corpusOpening: 'Corpus opening balance',
    corpusOpeningHint: "The building's money in the bank and in cash on {{date}}.",
    skipFlats: 'Add flats later',
    created: '{{name}} is ready',
  },
};
