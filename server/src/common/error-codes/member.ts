export const MEMBER_ERROR_CODES = [
  'last_admin',
  'handover_required',
  'member_is_caretaker',
] as const;
