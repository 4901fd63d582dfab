import type { Substitution } from '@chalkweek/contract/api/cover';

export const DUTY_GROUPS = ['toAnswer', 'coming', 'over'] as const;

export function groupOfDuty({ status, date }: Substitution, today: string) {
  if (date < today) {
    return 'over';
  }
  if (status === 'proposed') {
    return 'toAnswer';
  }
  return status === 'accepted' || status === 'active' ? 'coming' : 'over';
}
