export const accounts = {
  refused: {
    sharedAddress:
      '{{name}} already has this address. Each teacher needs their own.',
  },
} as const;
