import type { Feature } from '../../navigation/feature';

export const timetable: Feature = { screens: {} };
