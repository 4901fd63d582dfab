export const notifications = {
  bell: 'Notifications, {{count}} unread',
  unread: 'New',
  open: 'Open',
  markAll: 'Mark all as read',
  none: 'No notifications',
  noneHint: 'News of timetables, leave and substitutions appears here.',
  push: {
    label: 'Push notifications',
    hint: 'Alerts on this device about substitutions, leave and new timetables.',
    refused:
      'Notifications are blocked on this device. Allow them for Chalkweek in its settings. You still find everything under the bell.',
    missing:
      'This app has no push service connected. You find everything under the bell, and cover requests also come by e-mail.',
  },
  sent: {
    coverAsked: {
      title: 'Can you cover {{course}}?',
      body: '{{duty}}, for {{absent}}.',
    },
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
