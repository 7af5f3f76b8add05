export const requests = {
  errors: {
    request_cost_required: 'An expense needs a cost. To remove the cost, delete its expense.',
  },
  request: 'Request',
  subtitle: 'Repairs and complaints',
  state: 'Status',
  states: {
    open: 'Open',
    in_progress: 'In progress',
    done: 'Done',
    closed: 'Closed',
  },
  caretaker: 'Caretaker',
  formerMember: 'A former member',
  photo: 'Photo',
  timeline: 'Timeline',
  raisedToday: 'Raised today',
  age_one: '{{count}} day old',
  age_other: '{{count}} days old',
  events: {
    raised: '{{name}} raised this',
    updated: '{{name}} added an update',
    open: '{{name}} reopened this',
    in_progress: '{{name}} started the work',
    done: '{{name}} marked this done',
    closed: '{{name}} closed this',
    vendor: 'Vendor: {{vendorName}}',
    cost: 'Cost: {{amount}}',
  },
  raise: {
    title: 'Raise a request',
    action: 'Send request',
    flat: 'Flat',
    problem: 'What needs fixing?',
    problemPlaceholder: 'Bathroom pipe is leaking',
    description: 'Details',
    descriptionPlaceholder: 'Where it is, since when, and when you are home',
    sent: 'Sent to the committee',
  },
  update: {
    title: 'Update request',
    note: 'Note',
    noteHints: {
      resident: "The flat's residents see this.",
      caretaker: 'The caretaker sees only the status.',
    },
    saved: 'Request updated',
  },
  cost: {
    label: 'Cost',
    linked: 'Cost, added to expenses',
    unlinked: 'Cost, not in expenses',
    linkedHint: 'Changing the cost or vendor also changes its expense.',
  },
  expense: {
    create: 'Add to expenses',
    createHint: 'The building paid for this repair',
    date: 'Date paid',
    note: 'Shown in expenses as',
    noteHint: 'Every resident can read this.',
  },
  empty: {
    resident: {
      title: 'No requests yet',
      message: 'Tell the committee what needs fixing, and follow the work here.',
    },
    noFlat: {
      title: 'You have no flat here',
      message: "To raise a request, ask the committee for your flat's join code.",
    },
    open: {
      title: 'No open requests',
      message: "You'll be notified when a resident or the caretaker reports something.",
    },
    in_progress: {
      title: 'No work in progress',
      message: 'Update an open request when its work starts.',
    },
    done: {
      title: 'Nothing marked done',
      message: 'Mark a request done when it is fixed, and record what it cost.',
    },
    closed: {
      title: 'No closed requests',
      message: 'Close a request when nothing more needs doing.',
    },
  },
};
