import type { Feature } from '../../navigation/feature';

export const organisation: Feature = { screens: {} };
