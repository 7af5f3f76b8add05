export const navigation = {
  tabs: {
    Home: 'होम',
    Collections: 'वसूली',
    More: 'और',
  },
  sections: {
    money: 'पैसा',
    building: 'बिल्डिंग',
    account: 'खाता',
  },
};
