export const members = {
  errors: {
    last_admin: 'బిల్డింగ్‌కు ఒక అడ్మిన్ ఉండాలి. ముందు మరొకరిని అడ్మిన్ చేయండి.',
    handover_required: '{{buildingName}} కు మీరొక్కరే అడ్మిన్. ముందు అక్కడ మరొకరిని అడ్మిన్ చేయండి.',
    member_is_caretaker: 'వాచ్‌మెన్ అడ్మిన్ కాలేరు.',
  },
};
