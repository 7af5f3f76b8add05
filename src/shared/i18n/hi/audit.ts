export const audit = {
  history: 'इतिहास',
  actions: {
    create: '{{name}} ने इसे जोड़ा',
    update: '{{name}} ने इसे बदला',
    delete: '{{name}} ने इसे हटाया',
  },
  fieldChange: '{{label}}: {{oldValue}} से बदलकर {{newValue}}',
  emptyValue: 'कुछ नहीं',
  unnamedUser: 'एक सदस्य',
  system: 'निलयम',
};
