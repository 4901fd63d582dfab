export const server = {
  signInNeeded: 'Sign in to continue.',
  wrongCredentials: 'The e-mail address or password is wrong.',
  accessDenied: 'Access denied',
  notFound: 'This does not exist, or has been deleted.',
  stale:
    'Someone else changed this meanwhile. Check their version and try again.',
  conflict:
    'This conflicts with something that is already saved. Refresh and try again.',
  fieldAtFault: '{{field}}: {{message}}',
  notAnId: 'This is not a valid id.',
  unstorableText:
    'This holds an invisible character that cannot be saved. Type it again.',
  unstorableValue:
    'One of the values cannot be saved. Check them and try again.',
  unreadable:
    'The request could not be read. Send valid JSON to a valid address.',
  tooLarge: 'This is too large. The most that can be sent is {{megabytes}} MB.',
  tooManyItems: 'This holds more items than any school can have.',
  unavailable: 'Chalkweek cannot reach its database. Try again in a moment.',
  fault: 'Something went wrong on the server. Try again.',
  schoolNotEmpty:
    'This school already has a set-up. A school file can only go into an empty school.',
  notADraft:
    'Published and archived versions never change. Duplicate this one as a draft first.',
  generation: {
    missing: 'Set up these first: {{parts}}.',
    parts: {
      timings: 'periods and timings',
      subjects: 'subjects',
      classes: 'classes',
      teachers: 'teachers',
      requirements: 'curriculum requirements',
    },
    impossible: 'No timetable can meet this set-up.',
    notFound:
      'No timetable was found in the time allowed. Try again or relax constraints.',
    interrupted: 'The run was interrupted on the server. Run it again.',
    timingsChanged: 'The timings changed during this run. Run it again.',
    neverStarted: 'The server was not free to start this run. Run it again.',
    stillImproving:
      'A run is still changing this draft. Wait for it, or choose Take it now on Generate.',
    nothingToTake: 'There is no valid timetable to take yet.',
    noAttempt: 'This run has no attempt to open.',
    setupChanged:
      'The set-up has changed since this fix was worked out. Run again for a fresh report.',
  },
} as const;
