export const COMMUNITY_ERROR_CODES = [
  'request_cost_required',
  'split_unbalanced',
  'split_total_too_small',
  'split_participant_invalid',
  'split_locked',
] as const;
