export const command = {
  school: 'the school file',
  result: 'a timetable, as generate prints it',
  generate: 'Print a timetable for a school, or why there is none.',
  validate: 'Print the rules that a timetable breaks, and its score.',
  seed: 'the same seed gives the same first timetable',
  seconds: 'the whole budget',
  threads: 'how many searches run side by side',
  firstValid: 'stop at the first valid timetable',
  from: 'repair this timetable, moving as few lessons as possible',
  wholeNumber: 'It must be a whole number from {{least}} to {{most}}.',
  positive: 'It must be a number above 0.',
  unreadable: '{{path}}: {{reason}}',
} as const;
