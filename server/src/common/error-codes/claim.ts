export const CLAIM_ERROR_CODES = [
  'claim_confirmed',
  'claim_rejected',
  'claim_withdrawn',
  'claim_reference_recorded',
] as const;
