export const income = {
  title: 'अन्य आय',
  subtitle: 'कॉर्पस में जुड़ती है',
  entry: 'आय',
  add: 'आय जोड़ें',
  edit: 'आय बदलें',
  saved: '{{amount}} की आय सेव हुई',
  category: 'कहाँ से',
  categories: {
    interest: 'बैंक ब्याज',
    rent: 'किराया',
    other: 'अन्य',
  },
  empty: {
    title: 'अभी कोई अन्य आय नहीं',
    message: 'बैंक ब्याज और हॉल का किराया यहाँ जोड़ें, ताकि कॉर्पस बैंक से मिले।',
  },
  delete: {
    action: 'आय हटाएँ',
    title: 'यह आय हटाएँ?',
    message: 'कॉर्पस से {{amount}} घटेंगे। यह बदलावों के ब्योरे में दर्ज रहेगा।',
    done: 'आय हटा दी',
  },
};
