import { sumBy } from '@chalkweek/contract/collections';

interface Load {
  assigned: number;
  maximum: number;
}

// Multiplied first: 23 / 40 * 100 falls just short of 57.5 and rounds down.
const perCent = ({ assigned, maximum }: Load) => (assigned * 100) / maximum;

export function utilisationOf(load: Load) {
  if (load.maximum === 0) return load.assigned === 0 ? 0 : 100;
  return Math.round(perCent(load));
}

/** The mean over the teachers who may teach at all, or null if there are none. */
export function averageUtilisation(loads: Load[]) {
  const teaching = loads.filter(({ maximum }) => maximum > 0);
  if (teaching.length === 0) return null;
  return Math.round(sumBy(teaching, perCent) / teaching.length);
}
