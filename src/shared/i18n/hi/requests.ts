export const requests = {
  errors: {
    request_cost_required: 'खर्च के लिए लागत ज़रूरी है। लागत हटानी हो तो उसका खर्च हटाएँ।',
  },
};
