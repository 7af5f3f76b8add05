export const members = {
  errors: {
    last_admin: 'A building needs an admin. Make someone else an admin first.',
    handover_required:
      'You are the only admin of {{buildingName}}. Make someone else an admin there first.',
    member_is_caretaker: 'A caretaker cannot be an admin.',
    invitee_is_caretaker: "This is a caretaker's number. Remove them as caretaker first.",
    invitee_is_resident:
      "This number belongs to a resident or admin, who can't also be a caretaker.",
    invitee_is_owner: "An owner can't be their own tenant. Enter the tenant's number.",
  },
  title: 'Members',
  joinedCount_one: '{{joinedCount}} of {{count}} flat joined',
  joinedCount_other: '{{joinedCount}} of {{count}} flats joined',
  searchPlaceholder: 'Name or flat',
  removeLabel: 'Remove {{name}}',
  sections: {
    flats: 'Flats',
    committee: 'Committee',
    caretakers: 'Caretakers',
  },
  filters: {
    all: 'All',
    notJoined: 'Not joined',
    joined: 'Joined',
  },
  roles: {
    admin: 'Admin',
    formerAdmin: 'Former admin',
    owner: 'Owner',
    coOwner: 'Co-owner',
    tenant: 'Tenant',
    caretaker: 'Caretaker',
  },
  allJoined: {
    title: 'Every flat has joined',
    message: 'Your notices and reminders now reach every home.',
  },
  household: {
    title: 'People in {{flatLabel}}',
    access: 'Who has access',
    ownerNotJoined: 'The owner has not joined yet',
    inviteCoOwner: 'Invite a co-owner',
    emptyTitle: 'Nobody has joined yet',
    emptyMessage: 'Invite the owner with their mobile number. They can then invite their tenant.',
    archived: 'This flat is archived. Restore it to invite its owner.',
  },
  unlisted: {
    chip: 'Check owner',
    hint: 'Not the listed owner. Tap to review or remove.',
    title: '{{name}} is not the listed owner',
    message:
      "The owner's number changed, but they still see this flat's dues and payments. If the flat was sold, remove them and anyone who left with them.",
  },
  invite: {
    action: 'Invite',
    actionLabel: 'Invite the owner of {{flatLabel}}',
    share: 'Share invite',
    created: 'The code is ready and works for 7 days',
    waiting: 'Yet to join',
    validity: 'For {{phone}}, until {{date}}',
    noValidCode: 'The last code no longer works. Sharing makes a new one.',
    phoneHint: 'The code works once, for 7 days, and only for this number.',
    title: {
      owner: 'Invite an owner',
      tenant: 'Invite a tenant',
      caretaker: 'Invite a caretaker',
    },
    phone: {
      owner: "Owner's mobile",
      tenant: "Tenant's mobile",
      caretaker: "Caretaker's mobile",
    },
    access: {
      owner: "An owner sees the flat's dues and the building's accounts, and can invite a tenant.",
      tenant:
        'A tenant sees what the flat owes now, and its payments and requests from the day they join.',
      caretaker:
        'A caretaker marks jobs done, logs visitors and reads meters. They never see money or phone numbers.',
    },
    message: {
      owner: 'Join {{buildingName}} on Nilayam as an owner of {{flatLabel}}.',
      tenant: 'Join {{buildingName}} on Nilayam as a tenant of {{flatLabel}}.',
      caretaker: 'Join {{buildingName}} on Nilayam as the caretaker.',
    },
    installLink: 'Get the app: {{url}}',
    installHint: "If you don't have the Nilayam app, ask me for it.",
    instructions: 'Sign in with {{phone}} and enter this code by {{date}}:',
  },
  committee: {
    add: 'Add an admin',
    addHint: 'Pick a resident who has joined',
    hint: 'Every admin can record money, change settings and manage members. A building always has at least one.',
    noCandidatesTitle: 'No residents to pick',
    noCandidatesMessage: 'Once an owner or a tenant joins, you can make them an admin.',
  },
  caretakers: {
    emptyTitle: 'No caretaker yet',
  },
  member: {
    title: 'Member',
    joinedOn: 'Joined on',
    removedTitle: 'No longer a member',
    removedMessage: 'This person has left the building or was removed.',
  },
  changes: {
    grantAdmin: {
      action: 'Make admin',
      title: 'Make {{name}} an admin?',
      message:
        "They will see every flat's dues and number, and can record money, change settings and remove members, including you.",
      done: '{{name}} is now an admin',
    },
    revokeAdmin: {
      action: 'Remove as admin',
      title: 'Remove {{name}} as admin?',
      message: "They stay as a resident, but can no longer record money or see other flats' dues.",
      done: '{{name}} is no longer an admin',
    },
    stepDown: {
      action: 'Step down',
      title: 'Step down as admin?',
      message: 'You stay as a resident. Only another admin can make you an admin again.',
      done: 'You are now a resident',
    },
    removeMember: {
      action: 'Remove from building',
      title: 'Remove {{name}}?',
      message:
        "Their access, notifications and unused codes end at once. The building's records stay as they are.",
      done: '{{name}} removed',
    },
    removeFromFlat: {
      action: 'Remove from flat',
      title: 'Remove {{name}} from {{flatLabel}}?',
      message:
        'They stop seeing this flat at once, and the building too unless they have another role in it. Dues stay with the flat.',
      done: '{{name}} removed from {{flatLabel}}',
    },
    reissueCode: {
      action: 'New code',
      title: 'Replace this code?',
      message: 'The current code for {{phone}} stops working. The new one works for 7 days.',
      done: 'The new code is ready to share',
    },
    revokeCode: {
      action: 'Withdraw invite',
      title: 'Withdraw this invite?',
      message: '{{phone}} cannot join until you share a new code.',
      done: 'Invite withdrawn',
    },
  },
  tenants: {
    title: 'My tenant',
    selectFlat: 'For which flat?',
    emptyTitle: 'No tenant yet',
    emptyMessage:
      'Rented out your flat? Invite your tenant so they can pay dues, read notices and raise requests.',
  },
  replaceOwner: {
    title: 'Replace owner',
    action: 'Replace',
    actionLabel: 'Replace the owner of {{flatLabel}}',
    name: "New owner's name",
    phone: "New owner's mobile",
    sameNumber: "This is the earlier owner's number.",
    access:
      'The new owner sees what the flat owes now, and its payments and requests from the day they join. Anyone who has already joined keeps access until you remove them.',
    done: '{{name}} is now the owner. Share their invite.',
  },
  formerOwner: {
    status: 'Left',
    title: '{{name}} no longer has access',
    message:
      'They are still listed as the owner. If the flat was sold, replace them with the buyer.',
    inviteAgain: 'Invite them again',
  },
};
