export const signIn = {
  title: 'Sign in',
  lead: 'Use the e-mail address that your school invited.',
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  submit: 'Sign in',
  forgot: 'Forgotten your password?',
  requestLink: 'E-mail me a sign-in link',
  pitch: {
    title: 'Every lesson in its place.',
    message:
      'Clash-free timetables in seconds, and cover arranged before the first bell.',
  },
  request: {
    magic: {
      title: 'Sign in by e-mail',
      lead: 'We will send you a link that signs you in without a password.',
    },
    reset: {
      title: 'Forgotten password',
      lead: 'We will send you a link to choose a new one.',
    },
    send: 'Send link',
    sentTitle: 'Check your e-mail',
    sentLead: 'If {{email}} has an account, a link is on its way.',
    sentHint:
      'Nothing after a minute? Look in your junk folder, and check that this is the address your school invited.',
    again: 'Send another link',
  },
  link: {
    'sign-in': {
      title: 'Welcome back',
      lead: 'This link signs you in as {{email}}.',
      action: 'Continue',
    },
    reset: {
      title: 'Choose a new password',
      lead: 'Setting it signs you out on your other devices.',
      action: 'Set password',
    },
    'create-account': {
      title: 'Join {{place}}',
      lead: 'You are invited as {{role}}. Set a password to get started.',
      action: 'Set password',
    },
    'add-role': {
      title: 'Join {{place}}',
      lead: 'You are invited as {{role}}. {{email}} already has an account, so you sign in as before.',
      action: 'Accept invite',
    },
    checking: 'Checking your link',
    name: 'Your name',
    newPassword: 'New password',
    passwordHint:
      'At least {{least}} characters. A few unrelated words work well.',
    otherUser: '{{email}} is signed in here, and will be signed out.',
    openInApp: 'Open in the Chalkweek app',
    accepted: 'Invite accepted',
    nowSignIn: 'Invite accepted. Sign in to carry on.',
    deadTitle: 'This link no longer works',
    deadLead:
      'Each link works once, and only for a while. You can have a new one sent, for an invite too.',
    renew: 'Get a new link',
  },
  picker: {
    lead: 'Signed in as {{email}}. You can switch at any time from the menu.',
    switch: 'Switch school or role',
    current: 'Current',
    noneTitle: 'You are not in a school yet',
    noneLead:
      '{{email}} has no role at present. Ask your school’s admin for an invite.',
    checkAgain: 'Check again',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Everything that Chalkweek keeps on this device is removed, including any leave request that has not been sent yet.',
  },
} as const;
