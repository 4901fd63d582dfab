export const locks = {
  broken: '{{fault}}. Unlock that lesson in the timetable, and try again.',
  involved:
    '{{cause}} Locked lessons count as fixed, so unlocking some may help.',
} as const;
