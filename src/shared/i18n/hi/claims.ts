export const claims = {
  errors: {
    claim_confirmed: 'इस दावे की पुष्टि पहले ही हो चुकी है।',
    claim_rejected: 'यह दावा पहले ही नामंज़ूर हो चुका है।',
    claim_withdrawn: 'यह दावा वापस ले लिया गया है।',
    claim_reference_recorded: 'इसका रेफ़रेंस इस फ़्लैट के एक भुगतान में पहले से दर्ज है।',
  },
};
