export const audit = {
  history: 'చరిత్ర',
  actions: {
    create: '{{name}} దీన్ని జోడించారు',
    update: '{{name}} దీన్ని మార్చారు',
    delete: '{{name}} దీన్ని తొలగించారు',
  },
  fieldChange: '{{label}}: {{oldValue}} నుంచి {{newValue}} కు మారింది',
  emptyValue: 'ఏమీ లేదు',
  unnamedUser: 'ఒక సభ్యులు',
  system: 'నిలయం',
};
