import type { Feature } from '../../navigation/feature';

export const generate: Feature = { screens: {} };
