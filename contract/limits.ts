/** The most that one school may hold. Anything larger is refused. */
export const LIMITS = {
  templates: 50,
  // The search keeps a day in the bits of one integer.
  slotsPerDay: 30,
  subjects: 2_000,
  rooms: 2_000,
  classes: 3_000,
  teachers: 3_000,
  requirements: 20_000,
  lessons: 60_000,
  idLength: 64,
  nameLength: 200,
  fileBytes: 16 * 1024 * 1024,
} as const;

export const SLOTS_PER_WEEK = 7 * LIMITS.slotsPerDay;
