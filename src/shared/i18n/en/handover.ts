export const handover = {
  title: 'Handover',
  start: 'Hand over the books',
  emptyTitle: 'No handovers yet',
  emptyAdminMessage:
    'When the committee changes, pass the books to the next admin with a full audit report.',
  emptyResidentMessage: 'When the books pass to a new admin, it will show here.',
  unnamedMember: 'Unnamed member',
  tookOver: 'Took over from {{name}}\non {{date}}',
  shareReport: 'Share audit report',
  successor: {
    title: 'Who takes over?',
    emptyTitle: 'Nobody else has joined',
    emptyMessage: 'The next admin has to join the building first. Send them their join code.',
    invite: 'Invite a member',
  },
  review: {
    title: 'Review handover',
    newAdmin: 'Takes over the books',
    contents: 'In the audit report',
    counts: {
      pendingClaimCount: 'Claims to confirm',
      openRequestCount: 'Open requests',
      contractCount: 'Contracts',
      vendorCount: 'Vendors',
      transactionCount: 'Payments and expenses',
      changeCount: 'Changes and deletions',
    },
    submit: 'Hand over',
    offline: "You're offline. Connect to hand over.",
  },
  confirm: {
    title: 'Hand over to {{name}}?',
    message: 'You will become a resident. Only an admin can make you an admin again.',
    action: 'Yes, hand over',
  },
  done: {
    title: '{{name}} has the books now',
    message:
      'You are now a resident. Both of you can get the audit report any time from More, under Handover.',
  },
};
