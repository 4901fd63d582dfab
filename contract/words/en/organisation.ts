export const organisation = {
  emptyTitle: 'No schools yet',
  emptyMessage:
    'Add your first school and invite the admin who will set it up.',
  card: {
    teachers: 'Teachers',
    utilisation: 'Utilisation',
    uncovered: 'Open substitutions',
    published: 'Published {{date}}',
    unpublished: 'No timetable published',
  },

  newSchool: {
    title: 'Add school',
    name: 'School name',
    timezone: 'Time zone',
    timezoneHint: 'Periods, leave and cover all follow this clock.',
    adminEmail: 'Admin’s e-mail',
    adminHint: 'They get an invite to set the school up.',
    submit: 'Create school',
    created: '{{name}} created',
    createdAndInvited: '{{name}} created, and its admin invited',
  },

  admins: {
    title: 'School admins',
    invite: 'Invite admin',
    email: 'E-mail',
    send: 'Send invite',
    sent: 'Invite sent to {{email}}',
    none: 'Nobody can set this school up until you invite an admin.',
    invited: 'Invited, not yet joined',
    resend: 'Send the invite to {{email}} again',
    withdrawFor: 'Withdraw the invite to {{email}}',
    withdrawTitle: 'Withdraw this invite?',
    withdrawMessage: 'The link sent to {{email}} will stop working.',
    withdraw: 'Withdraw',
    withdrawn: 'Invite withdrawn',
  },

  detail: {
    readOnly: 'Read-only · {{timezone}}',
    timetable: 'Open timetable',
    timetableHint: 'By class, teacher or room',
    teachers: 'Teachers',
    search: 'Search teachers',
    noTeachers: 'The school has not added its teachers yet.',
  },

  analytics: {
    period: 'The last {{weeks}} weeks',
    schools: 'Schools to compare',
    allSchools: 'All schools',
    utilisation: 'Utilisation',
    utilisationHint:
      'How much of their weekly maximum teachers teach, on average.',
    substitutions: 'Substitutions',
    substitutionsHint: 'Lessons given to a substitute in each week.',
    chart: 'Chart of {{title}} by week. The figures follow.',
    weekOf: 'Week of {{date}}',
    earlier: '{{title}}: earlier week',
    later: '{{title}}: later week',
    emptyTitle: 'Nothing to chart yet',
    emptyMessage: 'The charts begin when a school’s first timetable starts.',
    toSchools: 'See schools',
  },

  refused: {
    nameTaken: 'Your organisation already has a school of this name.',
    isAdmin: 'They are already an admin of this school.',
    accepted:
      'This invite has been accepted. The school’s admins manage their own team.',
  },
} as const;
