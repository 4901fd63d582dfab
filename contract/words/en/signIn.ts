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
