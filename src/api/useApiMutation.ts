import type { Endpoint, InputOf, ReplyOf } from '@chalkweek/contract/endpoint';
import {
  onlineManager,
  useMutation,
  type UseMutationOptions,
  useQueryClient,
} from '@tanstack/react-query';
import { toast, toastError } from '../components/overlays/toast';
import { ApiError, hasStatus } from './errors';
import { useServices } from './services';

interface Options<E extends Endpoint, Snapshot> extends Pick<
  UseMutationOptions<ReplyOf<E>, Error, InputOf<E>, Snapshot>,
  'onMutate' | 'onSuccess' | 'onError' | 'scope'
> {
  /** The reads that this write can change. By default, all of them. */
  invalidates?: readonly Endpoint[];
}

/** A write that is refused offline, and that settles once the reads in view show it. */
export function useApiMutation<E extends Endpoint, Snapshot = unknown>(
  endpoint: E,
  { invalidates, ...options }: Options<E, Snapshot> = {},
) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    ...options,
    async mutationFn(input: InputOf<E>) {
      if (!onlineManager.isOnline()) {
        throw new ApiError('offline');
      }
      return api.call(endpoint, input);
    },
    // A refusal often means that our copy is old, and a write that timed out may have landed.
    async onSettled(_reply, error) {
      if (hasStatus(error, 'offline')) {
        return;
      }
      const reread = queryClient.invalidateQueries({
        predicate: ({ queryKey }) =>
          invalidates?.some(({ path }) => path === queryKey[0]) ?? true,
      });
      if (!error) {
        await reread;
      }
    },
  });

  /** For a button: shows a failure in a toast. A form awaits `mutateAsync` instead. */
  const run = (
    input: InputOf<E>,
    then: { toast?: string; onSuccess?: (reply: ReplyOf<E>) => void } = {},
  ) =>
    mutation.mutateAsync(input).then(reply => {
      if (then.toast) {
        toast(then.toast);
      }
      then.onSuccess?.(reply);
    }, toastError);

  return { ...mutation, run };
}
