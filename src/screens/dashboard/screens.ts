import type { Feature } from '../../navigation/feature';

export const dashboard: Feature = { screens: {} };
