export const buildings = {
  roles: {
    admin: 'అడ్మిన్',
    resident: 'నివాసి',
    caretaker: 'వాచ్‌మెన్',
  },
  flatRoles: {
    owner: '{{flatLabel}} యజమాని',
    tenant: '{{flatLabel}} అద్దెదారు',
  },
  join: {
    title: 'మీ బిల్డింగ్‌లో చేరండి',
    subtitle: 'ఆహ్వానంలోని కోడ్ వాడండి',
    code: 'చేరడానికి కోడ్',
    hint: 'కోడ్ ఒక్కసారే, 7 రోజుల వరకు, ఫ్లాట్ల జాబితాలోని నంబర్‌కే పనిచేస్తుంది. కమిటీని లేదా ఫ్లాట్ యజమానిని అడగండి.',
    action: 'చేరండి',
    joined: 'మీరు {{name}} లో చేరారు',
    committeeHeading: 'కమిటీలో ఉన్నారా?',
  },
  picker: {
    title: 'మీ బిల్డింగ్‌లు',
    subtitle: 'తెరవడానికి ఒకటి ఎంచుకోండి',
    current: 'తెరిచి ఉంది',
    addHeading: 'బిల్డింగ్ జోడించండి',
    joinWithCode: 'కోడ్‌తో చేరండి',
  },
  create: {
    title: 'బిల్డింగ్ సృష్టించండి',
    description: 'ఫ్లాట్లు, నెలవారీ మెయింటెనెన్స్ పెట్టండి',
    steps: {
      details: 'పేరు, మొత్తాలు',
      layout: 'బ్లాక్‌లు, ఫ్లాట్లు',
      preview: 'ఫ్లాట్లు సరిచూసుకోండి',
    },
    name: 'బిల్డింగ్ పేరు',
    dueAmount: 'ఒక్కో ఫ్లాట్‌కు నెలవారీ మెయింటెనెన్స్',
    startMonth: 'మొదటి నెల',
    startMonthHint: 'ప్రతి ఫ్లాట్‌కు ఈ నెల నుంచి బిల్లు పడుతుంది.',
    corpusOpening: 'కార్పస్ ప్రారంభ నిల్వ',
    corpusOpeningHint: '{{date}} నాటికి బ్యాంకులో, నగదుగా ఉన్న బిల్డింగ్ డబ్బు.',
    skipFlats: 'ఫ్లాట్లు తర్వాత జోడిస్తాను',
    created: '{{name}} సిద్ధమైంది',
  },
};
