export const navigation = {
  tabs: {
    Home: 'హోమ్',
    Collections: 'వసూళ్లు',
    More: 'మరిన్ని',
  },
  sections: {
    money: 'డబ్బు',
    building: 'బిల్డింగ్',
    account: 'ఖాతా',
  },
};
