export const mail = {
  invite: {
    subject: 'Join {{place}} on Chalkweek',
    text: `You are invited to join {{place}} on Chalkweek as {{role}}.

Accept the invite:
{{url}}

The link works once, within {{days}} days. If you did not expect this, you can ignore it.`,
  },
  'sign-in': {
    subject: 'Your Chalkweek sign-in link',
    text: `Sign in to Chalkweek:
{{url}}

The link works once, within {{minutes}} minutes. If you did not ask for it, you can ignore it.`,
  },
  reset: {
    subject: 'Choose a new Chalkweek password',
    text: `Choose a new password for Chalkweek:
{{url}}

The link works once, within {{minutes}} minutes. If you did not ask for it, ignore it and your password stays as it is.`,
  },
} as const;
