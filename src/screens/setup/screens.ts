import type { Feature } from '../../navigation/feature';

export const setup: Feature = { screens: {} };
