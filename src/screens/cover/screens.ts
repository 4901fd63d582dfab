import type { Feature } from '../../navigation/feature';

export const cover: Feature = { screens: {} };
