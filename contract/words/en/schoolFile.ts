export const schoolFile = {} as const;
