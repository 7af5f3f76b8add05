export const navigation = {
  tabs: {
    Home: 'Home',
    Collections: 'Collections',
    More: 'More',
  },
  sections: {
    money: 'Money',
    building: 'Building',
    account: 'Account',
  },
};
