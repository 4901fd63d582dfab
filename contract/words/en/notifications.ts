export const notifications = {
  sent: {
    coverAsked: {
      title: 'Can you cover {{course}}?',
      body: '{{duty}}, for {{absent}}.',
    },
    coverAccepted: { title: '{{name}} accepted cover', body: '{{duty}}.' },
    coverDeclined: {
      title: '{{name}} declined cover',
      body: '{{duty}} is uncovered again.',
    },
    dutyCancelled: {
      title: 'Cover cancelled: {{course}}',
      body: 'You no longer cover {{duty}}. {{cause}}',
    },
    coverLost: {
      title: 'Cover for your lesson was cancelled',
      body: '{{name}} no longer covers {{duty}}. {{cause}}',
    },
    coverNeeded: {
      title_one: 'A substitution was cancelled',
      title_other: '{{count}} substitutions were cancelled',
      body: '{{cause}} Check for uncovered lessons from {{date}}.',
    },
    causes: {
      byAdmin: 'An admin cancelled it.',
      leaveCancelled: '{{name}} is no longer away.',
      substituteAway: '{{name}} is now on leave then.',
      closed: 'The school is closed that day.',
      newTimetable: 'The timetable has changed.',
    },
    leave: {
      requested: '{{name}} asks for leave',
      withdrawn: '{{name}} cancelled their leave',
      recorded: 'Leave was recorded for you',
      approved: 'Your leave is approved',
      rejected: 'Your leave request was rejected',
      cancelled: 'Your leave was cancelled',
    },
    mail: '{{body}}\n\nOpen your substitutions at {{school}}:\n{{link}}\n',
  },
} as const;
