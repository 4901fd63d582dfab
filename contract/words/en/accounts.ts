export const accounts = {
  refused: {
    sharedAddress:
      '{{name}} already has this address. Each teacher needs their own.',
    teacherTaken:
      '{{email}} already signs in as this teacher, or is invited to. Remove them from the team first.',
    unknownTeacher: 'This teacher is no longer in the school. Choose another.',
    hasRole: '{{email}} already has this role, or is invited to it.',
    accepted: 'This invite has already been accepted.',
    lastAdmin:
      'A school needs at least one admin. Invite another, and wait until they have accepted.',
    linkGone: 'This link has been used, or has expired.',
    wrongLink:
      'This link is for something else. Open it again from its e-mail.',
    tooMany_one: 'Too many attempts. Try again in a minute.',
    tooMany_other: 'Too many attempts. Try again in {{count}} minutes.',
  },
  notices: {
    adminJoined: {
      title: '{{name}} has joined',
      body: '{{email}} accepted the invite, and is now a school admin.',
    },
    roleChanged: {
      title: 'Your role has changed',
      body: 'You are now {{role}} at {{place}}.',
    },
  },
  aRole: {
    org_admin: 'an organisation admin',
    school_admin: 'a school admin',
    teacher: 'a teacher',
  },
  team: {
    summary: '{{active}} active · {{invited}} invited',
    search: 'Search the team',
    emptyTitle: 'Nobody is on the team yet',
    emptyMessage: 'Invite admins and teachers by e-mail.',
    you: 'You',
    invited: 'Invited',
    teachesAs: 'Timetable of {{name}}',
    role: 'Role',
    roleHints: {
      school_admin:
        'Sets up the school, publishes timetables, arranges cover and manages the team.',
      teacher:
        'Sees their own timetable and substitutions, and requests leave.',
    },
    teacher: 'Teacher',
    teacherHint:
      'Whose timetable they see. The address becomes that teacher’s e-mail.',
    noTeachersLeft:
      'There is no teacher left to choose. Add one under Teachers first.',
    invite: 'Invite',
    inviteTitle: 'Invite someone',
    sendInvite: 'Send invite',
    inviteSent: 'Invite sent to {{email}}',
    resend: 'Send the invite again',
    roleChanged: 'Role changed',
    remove: {
      action: 'Remove from the team',
      title: 'Remove {{name}}?',
      message:
        '{{name}} stops being {{role}} here at once. Timetables, leave and cover stay as they are.',
      agree: 'Remove',
      done: '{{name}} was removed',
    },
    withdraw: {
      action: 'Withdraw the invite',
      title: 'Withdraw the invite to {{name}}?',
      message: 'Its link stops working. You can invite them again later.',
      agree: 'Withdraw',
      done: 'Invite withdrawn',
    },
  },
  inviteAll: {
    title_one: '1 teacher has not been invited',
    title_other: '{{count}} teachers have not been invited',
    message:
      'An invite lets a teacher see their timetable and answer cover requests.',
    action: 'Invite all',
    question_one: 'Invite 1 teacher?',
    question_other: 'Invite {{count}} teachers?',
    explanation: 'Each gets an e-mail with a link to join.',
    noAddress: 'Left out, with no e-mail address: {{count}}.',
    sharedAddress: 'Left out, as they share an address: {{count}}.',
    removed: 'Left out, as they were taken off the team: {{count}}.',
    done_one: '1 invite sent',
    done_other: '{{count}} invites sent',
  },
  profile: {
    name: 'Name',
    editName: 'Change name',
    account: 'Account',
    password: 'Change password',
    passwordHint: 'By a link that is e-mailed to you',
    passwordQuestion:
      'A link goes to {{email}}. Once you choose a new password, your other devices are signed out.',
    passwordSent: 'Link sent to {{email}}',
    roleAt: '{{role}} · {{place}}',
  },
  command: {
    about: 'Create an organisation and invite its first admin.',
    name: 'the name of the organisation',
    email: 'the e-mail address of its admin',
    existing: 'invite an admin to the organisation that already has this name',
    taken:
      'There is already an organisation called {{name}}. To invite an admin to it, add --existing.',
    remove: 'take this admin’s role, or their invite, away',
    removed: '{{email}} is no longer an admin of {{name}}.',
    notAdmin: '{{email}} is not an admin of {{name}}.',
    lastAdmin:
      '{{email}} is the last admin of {{name}}. Another must accept an invite first.',
    unknown: 'There is no organisation called {{name}}.',
    done: '{{email}} is invited to run {{name}}. The worker sends the e-mail.',
    isAdmin: '{{email}} is already an admin of {{name}}.',
  },
} as const;
