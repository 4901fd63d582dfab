export const dashboard = {
  figures: {
    onLeave: 'Teachers on leave today',
    uncovered: 'Open substitutions',
    utilisation: 'Average utilisation',
    percent: '{{value}}%',
    unknown: '–',
    noTimetable: 'None yet',
    timetable: 'Timetable',
    version: 'Timetable, version\u00A0{{number}}',
    starts: 'Version {{number}} starts on {{date}}',
  },

  waiting: {
    title: 'Waiting for you',
    uncovered_one: '1 lesson needs a substitute',
    uncovered_other: '{{count}} lessons need a substitute',
    fromToday: 'Starting today',
    fromDate: 'Starting {{date}}',
    requests_one: '1 leave request',
    requests_other: '{{count}} leave requests',
    requestsHint: 'Approve or reject',
    draft: 'Version {{number}} is still a draft',
    draftHint: 'Teachers see it once you publish it',
    generate: 'Make your first timetable',
    generateHint: 'Everything that it needs is set up',
  },

  quickActions: 'Quick actions',
  recordLeave: 'Record leave',
  generate: 'Generate',
  invite: 'Invite',

  checklist: {
    title: 'Set up your school',
    progress: '{{done}} of {{total}} done',
    next: 'Next',
    steps: {
      timings: {
        hint: 'When each period and break starts and ends',
        count_one: '1 school day',
        count_other: '{{count}} school days',
      },
      subjects: {
        hint: 'What is taught',
        count_one: '1 subject',
        count_other: '{{count}} subjects',
      },
      classes: {
        hint: 'The groups that need a timetable',
        count_one: '1 class',
        count_other: '{{count}} classes',
      },
      teachers: {
        hint: 'Who teaches, and when they are free',
        count_one: '1 teacher',
        count_other: '{{count}} teachers',
      },
      requirements: {
        hint: 'The curriculum: each class’s periods of each subject',
        count_one: '1 requirement',
        count_other: '{{count}} requirements',
      },
    },
    importTitle: 'Have it in a file already?',
    sheet: 'Import a spreadsheet',
    sheetHint: 'Subjects, classes, teachers and curriculum, from CSV or Excel',
    schoolFile: 'Import a school file',
    schoolFileHint: 'A whole set-up, as Chalkweek exports it',
  },
} as const;
