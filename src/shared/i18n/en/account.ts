export const account = {
  leave: {
    title: 'Leave building',
    confirmTitle: 'Leave {{buildingName}}?',
    confirm: 'Leave now',
    done: 'You left {{buildingName}}',
    offline: "You're offline. Connect to leave this building.",
    lastAdmin: {
      title: 'You are the only admin',
      text: 'Add another admin before you leave',
    },
    access: {
      title: 'Your access ends at once',
      text: 'Notifications stop, your unused codes stop working, and the building is cleared from this phone.',
    },
    dues: {
      title: 'Dues stay with the flat',
      text: 'Leaving does not cancel what the flat owes. Your past payments stay in the books.',
    },
    rejoin: {
      title: 'Your account stays',
      text: 'You will need a new code to join this building again.',
    },
  },
  privacy: {
    title: 'Privacy and account',
    storedData: {
      title: 'What Nilayam keeps',
      text: "Your mobile number, name, language, email if you give one, and your flats and roles. Also your building's records: dues, payments, requests, photos, meter readings and visitors.",
    },
    phoneNumber: {
      title: 'Who sees your number',
      text: "Your committee, and your flat's owners if you rent. Neighbours see it only if you turn that on in Profile. Caretakers never do.",
    },
    flatRecords: {
      title: 'Who sees your dues',
      text: "Only the committee and the people of your flat. Neighbours see the building's totals and expenses, never who owes.",
    },
    thirdParties: {
      title: 'No ads, no tracking',
      text: 'An SMS provider gets your number only to send your sign-in code. You pay in your own UPI app, so Nilayam never sees your PIN.',
    },
    device: {
      title: 'On this phone',
      text: 'What you open is saved for offline use and erased when you sign out. Nilayam does not read your contacts, messages or location.',
    },
    retention: {
      title: 'For how long',
      text: "Notifications and the visitor log are deleted after a year. The building's books and their history are kept.",
    },
    deletion: {
      title: 'If you delete your account',
      text: 'Your number, email and notifications are erased, and you leave every building. Your name stays on the records you were part of, so the books still add up.',
    },
  },
  deleteAccount: {
    action: 'Delete my account',
    title: 'Delete your account?',
    message:
      'You leave every building and are signed out on every phone. Dues stay with the flat. This cannot be undone.',
    confirm: 'Delete for good',
    done: 'Your account is deleted',
  },
};
