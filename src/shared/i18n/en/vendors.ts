export const vendors = {
  title: 'Vendors',
  vendor: 'Vendor',
  none: 'No vendor',
  add: 'Add vendor',
  edit: 'Edit vendor',
  saved: '{{name}} saved',
  name: 'Name',
  trade: 'Trade',
  trades: {
    plumber: 'Plumber',
    electrician: 'Electrician',
    carpenter: 'Carpenter',
    lift: 'Lift service',
    tanker: 'Water tanker',
  },
  phone: 'Phone number',
  phoneHint: 'Mobile, landline or toll-free. Residents can call it.',
  searchPlaceholder: 'Name or trade',
  pastExpenses: 'Past expenses',
  noExpenses: 'What the building pays them will show here.',
  archived: 'No longer in the directory.',
  empty: {
    title: 'No vendors yet',
    adminMessage: 'Add the plumber, electrician and others, so that everyone knows whom to call.',
    residentMessage:
      'The plumbers, electricians and others that your committee adds will show here.',
  },
  remove: {
    action: 'Remove vendor',
    title: 'Remove {{name}}?',
    message:
      'They leave the directory and their number is erased. Their name stays on past expenses and contracts.',
    done: '{{name}} removed',
  },
};
