export const audit = {
  history: 'History',
  actions: {
    create: '{{name}} added this',
    update: '{{name}} changed this',
    delete: '{{name}} deleted this',
  },
  fieldChange: '{{label}} changed from {{oldValue}} to {{newValue}}',
  emptyValue: 'None',
  unnamedUser: 'A member',
  system: 'Nilayam',
};
