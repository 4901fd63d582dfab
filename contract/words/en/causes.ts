export const causes = {
  likewise: '{{sentence}} The same goes for {{names}}.',
  oneSubject: '{{subject}} with {{classes}}',
  lostSlot: 'slot {{number}}',
  slotRange: '{{first}} to {{last}}',
  fromTo: 'from {{from}} to {{to}}',
  withTeacher: '{{lesson}} with {{teacher}}',
  periods_one: '1 period',
  periods_other: '{{count}} periods',
  doubles_one: 'a double period',
  doubles_other: '{{count}} double periods',
  days_one: '1 day',
  days_other: '{{count}} days',

  noTeacher:
    'Nobody teaches {{subject}}, so it has no teacher for {{classes}}.',
  weekLoad: '{{name}} has {{amount}}, but may teach only {{room}} a week.',
  staffing_zero:
    'A teacher is needed for {{amount}} of {{subjects}}, but {{name}} have too little time left.',
  staffing_one:
    'A teacher is needed for {{amount}} of {{subjects}}, but {{name}} can take only 1 between them.',
  staffing_other:
    'A teacher is needed for {{amount}} of {{subjects}}, but {{name}} can take only {{count}} between them.',
  blockSeats: {
    teachers:
      '{{lessons}} run together and need {{needed}} teachers at once, but have only {{name}}.',
    rooms:
      '{{lessons}} run together and need {{needed}} rooms at once, but have only {{name}}.',
  },
  pin: {
    unavailable_one:
      '{{lessons}} is fixed to {{time}}, when {{name}} is unavailable.',
    unavailable_other:
      '{{lessons}} is fixed to {{time}}, when {{name}} are unavailable.',
    ownUnavailable:
      '{{lessons}} is fixed to {{time}}, which is also ruled out for it.',
    inBreak: '{{lessons}} is fixed to {{time}}, which is a break.',
    outsideWeek:
      '{{lessons}} is fixed to {{time}}, which is not in the school week.',
    overWeek:
      '{{lessons}} is fixed to {{needed}} periods, but has only {{room}} a week.',
    overDay:
      '{{lessons}} is fixed to {{needed}} periods on {{day}}, but may have only {{room}} a day.',
    touching:
      '{{lessons}} is fixed to two periods in a row on {{day}}, but may not have double periods.',
    collide:
      '{{name}} cannot have {{lessons}} at once, but they are fixed to {{time}}.',
    collideInPool:
      '{{lessons}} are fixed to {{time}}, but {{name}} can take only {{room}} of them then.',
    maxDaysPerWeek:
      '{{name}} has fixed lessons on {{needed}} days, but works at most {{room}} a week.',
    maxPeriodsPerDay:
      '{{name}} has {{needed}} fixed periods on {{day}}, but may teach only {{room}} a day.',
    maxConsecutive:
      '{{name}} has {{needed}} fixed periods in a row on {{day}}, but may teach only {{room}} in a row.',
  },
  tooFewDays: {
    worked:
      '{{name}} works at most {{days}} a week, but {{lessons}} needs {{needed}} different days.',
    available:
      '{{name}} is available on only {{days}}, but {{lessons}} needs {{needed}} different days.',
    inWeek:
      '{{lessons}} needs {{amount}} at no more than {{limit}} a day, but the week has only {{days}}.',
  },
  shortage: '{{need}}, but {{supply}}.',
  shortageBeside: '{{need}}, as well as {{others}}, but {{supply}}.',
  need: {
    teachers: '{{name}} has {{amount}} to teach',
    classes: '{{name}} has {{amount}} of lessons',
    rooms_one: '{{name}} is needed for {{amount}} of {{subjects}}',
    rooms_other: '{{name}} are needed for {{amount}} of {{subjects}}',
    alone: '{{lessons}} needs {{amount}}',
    owned_one: '{{name}} needs {{amount}} for {{lessons}}',
    owned_other: '{{name}} need {{amount}} for {{lessons}}',
    housed_one: '{{name}} must hold {{amount}} of {{lessons}}',
    housed_other: '{{name}} must hold {{amount}} of {{lessons}} between them',
    clashing:
      '{{lessons}} cannot overlap, as any two share {{shared}}, so they need {{amount}}',
    onDay: '{{amount}} on {{day}}',
  },
  shared: { teachers: 'a teacher', classes: 'a class', rooms: 'a room' },
  supply: {
    week_zero: 'the week has no room for that',
    week_one: 'the week has room for only 1',
    week_other: 'the week has room for only {{count}}',
    available_zero: 'is never available for lessons',
    available_one: 'is available for only 1',
    available_other: 'is available for only {{count}}',
    availableTogether: 'are available for only {{room}} between them',
    limited_zero: 'there is no room for that, given {{limits}}',
    limited_one: 'only 1 fits, given {{limits}}',
    limited_other: 'only {{count}} fit, given {{limits}}',
  },
  uncovered:
    '{{classes}} have no free period, so they need {{needed}} teachers on {{time}}, but only {{room}} of theirs can teach them then.',
  tangle: 'There is no way to fit {{lessons}} into the week.',
  lessonsOf: '{{number}} lessons of {{name}}',
  tangleGiven:
    'There is no way to fit {{lessons}} into the week, given {{limits}}.',
  limit: {
    unavailable: 'the availability of {{name}}',
    ruledOut: 'the times ruled out for {{name}}',
    maxPeriodsPerWeek: 'the limit of {{value}} a week for {{name}}',
    maxDaysPerWeek: 'the {{value}}-day week of {{name}}',
    maxPeriodsPerDay: 'the limit of {{value}} a day for {{name}}',
    maxConsecutive: 'the limit of {{value}} in a row for {{name}}',
    maxPerDay: 'the limit of {{value}} a day for {{name}}',
    allowDouble: 'the ban on double periods for {{name}}',
    doublesPerWeek: 'the double periods of {{name}}',
    fixedSlots: 'the fixed periods of {{name}}',
    roomIds: 'the need for {{value}}',
    each: 'each',
    some: 'some of them',
  },
  // The same, of the teacher or lesson that the sentence is already about.
  ownLimit: {
    unavailable: 'their availability',
    ruledOut: 'the times ruled out for it',
    maxPeriodsPerWeek: 'their limit of {{value}} a week',
    maxDaysPerWeek: 'their {{value}}-day week',
    maxPeriodsPerDay: 'their limit of {{value}} a day',
    maxConsecutive: 'their limit of {{value}} in a row',
    maxPerDay: 'its limit of {{value}} a day',
    allowDouble: 'its ban on double periods',
    doublesPerWeek: 'its double periods',
    fixedSlots: 'its fixed periods',
    roomIds: 'its need for {{value}}',
  },

  fix: {
    open: 'Make {{name}} available on {{value}}.',
    allowTimes: 'Allow {{name}} on {{value}}.',
    maxPeriodsPerWeek:
      'Let {{name}} teach {{value}} periods a week instead of {{old}}.',
    maxDaysPerWeek:
      'Let {{name}} work {{value}} days a week instead of {{old}}.',
    maxPeriodsPerDay:
      'Let {{name}} teach {{value}} periods a day instead of {{old}}.',
    maxConsecutive:
      'Let {{name}} teach {{value}} periods in a row instead of {{old}}.',
    maxPerDay: 'Let {{name}} have {{value}} periods a day instead of {{old}}.',
    allowDouble: 'Allow double periods for {{name}}.',
    doublesPerWeek:
      'Lower the double periods of {{name}} from {{old}} a week to {{value}}.',
    fixedSlots: 'Stop fixing {{name}} to {{value}}.',
    roomIds: 'Let {{name}} also use {{value}}.',
    noRoom: 'Teach {{name}} without booking a room.',
    teacherId: 'Hand {{name}} {{value}}.',
    subjectIds: 'Let {{name}} also teach {{value}}.',
    slots: 'Add {{value}} to the end of the “{{name}}” timings.',
    periodsPerWeek: 'Cut {{name}} from {{old}} periods a week to {{value}}.',
    addedPeriod: 'Extra {{number}}',
  },

  unmet: {
    short_one: '{{lessons}} is {{amount}} short',
    short_other: '{{lessons}}, which run together, are {{amount}} short',
    unreached: '{{short}}: the search ran out of time.',
    full: '{{short}}: no period is left free for {{classes}}.',
    blocked:
      '{{short}}: in each period left free for {{classes}}, {{obstacles}}.',
    teaching: '{{name}} is teaching',
    noRoom: 'none of its rooms is free',
    unavailable: '{{name}} is unavailable',
    ruledOut: 'the time is ruled out',
    overworked: '{{name}} would go over a limit',
    sameDay: 'it is already taught that day',
    noDouble: 'there is no room for a double period',
    others_one: '1 more requirement is {{amount}} short: {{lessons}}.',
    others_other:
      '{{count}} more requirements are {{amount}} short in all: {{lessons}}.',
  },

  tight: {
    teachers_one:
      '{{name}} has {{needed}} periods to teach, and no time to spare.',
    teachers_other:
      '{{name}} have just enough time for their lessons, and none to spare.',
    rooms_one: '{{name}} is needed for {{needed}} of its {{room}} periods.',
    rooms_other:
      '{{name}} are needed for {{needed}} of their {{room}} periods.',
  },
} as const;
