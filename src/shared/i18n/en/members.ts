export const members = {
  errors: {
    last_admin: 'A building needs an admin. Make someone else an admin first.',
    handover_required:
      'You are the only admin of {{buildingName}}. Make someone else an admin there first.',
    member_is_caretaker: 'A caretaker cannot be an admin.',
  },
};
