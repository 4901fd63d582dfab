export const cover = {
  phrase: {
    slot: '{{label}}, {{start}}–{{end}}',
    duty: '{{course}} on {{date}}, {{slot}}',
    dutyInRoom: '{{course}} in {{room}} on {{date}}, {{slot}}',
    dates: '{{from}} to {{to}}',
    partDay: '{{dates}}, {{slots}}',
  },
  refused: {
    year: 'Check the year.',
    endBeforeStart: 'The last day cannot be before the first.',
    tooLong: 'Enter at most {{limit}} days at a time.',
    noPeriods:
      'No published timetable has periods on these dates. Choose whole days, or other dates.',
    mixedClocks:
      'These dates have different period times. Enter them separately, or choose whole days.',
    unknownSlot: 'Choose from the periods that these dates have.',
    unknownTeacher: 'This teacher is not on the staff list.',
    leaveIs: {
      approved: 'This leave has already been approved.',
      rejected: 'This request has already been rejected.',
      cancelled: 'This leave has already been cancelled.',
    },
    leaveBegun: 'This leave has begun, so only an admin can cancel it.',
    noLesson:
      'This lesson does not take place on that date. The timetable may have changed.',
    datePassed: 'That day has passed, so its lessons cannot be covered.',
    notAbsent: 'This lesson needs no cover: its teacher is not on leave then.',
    alreadyCovered: '{{name}} has already been asked to cover this lesson.',
    notFree: 'That teacher is not free for this lesson. Choose another.',
    substitutionIs: {
      accepted: 'This substitution has already been accepted.',
      active: 'This substitution has already been accepted.',
      declined: 'This substitution has been declined.',
      completed: 'This substitution is completed, so it cannot be changed.',
      cancelled: 'This substitution has been cancelled.',
    },
  },
} as const;
