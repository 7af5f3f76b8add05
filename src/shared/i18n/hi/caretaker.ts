export const caretaker = {
  errors: {
    caretaker_flat_missing: 'यह फ़्लैट अब सूची में नहीं है।',
    caretaker_photo_missing: 'फ़ोटो नहीं पहुँची। फिर से भेजें।',
  },
};
