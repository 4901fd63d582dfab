import { append, unique } from '@chalkweek/contract/collections';
import type { Finding, Mention, Precheck } from '@chalkweek/contract/report';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrecheck } from '../../../api/generation';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';

export interface Flag {
  message: string;
  tone: 'danger' | 'warning';
}

const keyOf = (table: Mention['table'], id: string) => `${table}/${id}`;

function flagsByRow(check?: Precheck) {
  const flags = new Map<string, Flag[]>();
  function add(
    { message, requirementIds, mentions }: Finding,
    tone: Flag['tone'],
  ) {
    const flag = { message, tone };
    requirementIds.forEach(id =>
      append(flags, keyOf('requirements', id), flag),
    );
    mentions.forEach(({ table, id }) => append(flags, keyOf(table, id), flag));
  }
  check?.problems.forEach(finding => add(finding, 'danger'));
  check?.warnings.forEach(finding => add(finding, 'warning'));
  return (table: Mention['table'], rows: { id: string }[]) =>
    unique(rows.flatMap(({ id }) => flags.get(keyOf(table, id)) ?? []));
}

/** Gives what the pre-check says about some rows. */
export function useFlags() {
  const { data } = usePrecheck();
  return useMemo(() => flagsByRow(data), [data]);
}

export const FlagBanners = ({ flags }: { flags: Flag[] }) =>
  flags.map((flag, position) => <Banner key={position} {...flag} />);

export function ProblemCount({ flags }: { flags: Flag[] }) {
  const { t } = useTranslation();
  const count = unique(flags).filter(({ tone }) => tone === 'danger').length;
  return count > 0 ? (
    <Badge
      tone="danger"
      icon="alert-circle-outline"
      label={t('setup.requirements.problems', { count })}
    />
  ) : null;
}
