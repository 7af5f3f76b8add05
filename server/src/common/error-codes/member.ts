export const MEMBER_ERROR_CODES = [
  'last_admin',
  'handover_required',
  'member_is_caretaker',
  'invitee_is_caretaker',
  'invitee_is_resident',
  'invitee_is_owner',
] as const;
