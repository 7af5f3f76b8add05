export const contacts = {
  title: 'Contacts',
  subtitle: 'Committee and neighbours',
  unnamed: 'New member',
  numberHidden: 'Number not shared',
  ownNumberHidden: "Neighbours can't see your number.",
  change: 'Change',
  hint: 'Neighbours appear here when they choose to show their number.',
  searchPlaceholder: 'Name or flat',
  committee: 'Committee',
};
