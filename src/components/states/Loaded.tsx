import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStatus } from '../../api/errors';
import { Page, PaddedContext } from '../screen/Page';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => unknown;
}

/** Several reads as one, whose data is the list of theirs. */
export function allOf<Data extends unknown[]>(
  ...queries: { [Index in keyof Data]: Loadable<Data[Index]> }
): Loadable<Data> {
  const waiting = queries.filter(({ data }) => data === undefined);
  return {
    data:
      waiting.length > 0
        ? undefined
        : (queries.map(({ data }) => data) as Data),
    error: queries.find(({ error }) => error)?.error ?? null,
    isPaused: waiting.some(({ isPaused }) => isPaused),
    refetch: () => queries.forEach(({ refetch }) => refetch()),
  };
}

interface Props<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

function NotLoaded<Data>({ query, skeleton = <Skeleton /> }: Props<Data>) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('common.sync.notKeptTitle')}
        message={t('common.sync.notKeptMessage')}
      />
    );
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}

/** Draws a read's data, or why there is none. A failed poll leaves the last data in place. */
export function Loaded<Data>(props: Props<Data>) {
  const { data, error } = props.query;
  const isPadded = use(PaddedContext);
  if (data !== undefined && !hasStatus(error, 403, 404)) {
    return props.children(data);
  }
  const state = <NotLoaded {...props} />;
  return isPadded ? state : <Page>{state}</Page>;
}
