export const activity = {
  title: 'Caretaker',
  calendar: 'Jobs by day',
  daySummary: '{{date}}: {{jobCount}} of {{totalCount}} jobs done',
  done: 'Done',
  notMarked: 'Not marked',
  noJobs: 'No jobs were marked in this month.',
  myVisitors: 'My visitors',
  retention: 'Kept for one year',
  noVisitors: {
    title: 'No visitors yet',
    building: 'Visitors appear here when the caretaker logs them.',
    own: 'When the caretaker logs a visitor for the flat you live in, you get a notification and see it here.',
  },
  weekdays: {
    sun: 'Sun',
    mon: 'Mon',
    tue: 'Tue',
    wed: 'Wed',
    thu: 'Thu',
    fri: 'Fri',
    sat: 'Sat',
  },
};
