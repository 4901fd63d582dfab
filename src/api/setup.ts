import {
  assignDay,
  copyRequirements,
  getSetup,
  type Resource,
  type Setup,
} from '@chalkweek/contract/api/setup';
import type { InputOf } from '@chalkweek/contract/endpoint';
import { indexSchool } from '@chalkweek/engine/schoolIndex';
import { useQueryClient } from '@tanstack/react-query';
import { useSchoolId } from '../session/useSession';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export interface Stamped {
  id: string;
  updatedAt: string;
}

const indexSetup = (school: Setup) => ({ ...indexSchool(school), school });
export type SetupIndex = ReturnType<typeof indexSetup>;

/** The current school's set-up, with its look-ups. */
export const useSetup = () =>
  useApiQuery(
    getSetup,
    { params: { schoolId: useSchoolId() } },
    { select: indexSetup },
  );

/** A save waits for the set-up alone. What follows from it, such as the pre-check, catches up. */
function useRereading() {
  const queryClient = useQueryClient();
  return {
    invalidates: [getSetup],
    onSuccess() {
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== getSetup.path,
      });
    },
  };
}

export function useRowWrites<Form extends object>(resource: Resource<Form>) {
  const schoolId = useSchoolId();
  const rereading = useRereading();
  const create = useApiMutation(resource.create, rereading);
  const update = useApiMutation(resource.update, rereading);
  const remove = useApiMutation(resource.remove, rereading);
  return {
    /** Replaces `stored`, or adds a row if there is none. */
    save: (form: Form, stored?: Stamped): Promise<Stamped> =>
      stored
        ? update.mutateAsync({
            params: { schoolId, id: stored.id },
            body: { ...form, updatedAt: stored.updatedAt },
          })
        : create.mutateAsync({ params: { schoolId }, body: form }),
    remove: ({ id, updatedAt }: Stamped) =>
      remove.mutateAsync({ params: { schoolId, id }, query: { updatedAt } }),
  };
}

export function useAssignDay() {
  const schoolId = useSchoolId();
  const { mutateAsync } = useApiMutation(assignDay, useRereading());
  return (body: InputOf<typeof assignDay>['body']) =>
    mutateAsync({ params: { schoolId }, body });
}

export function useCopyRequirements(id: string) {
  const schoolId = useSchoolId();
  const { mutateAsync } = useApiMutation(copyRequirements, useRereading());
  return (body: InputOf<typeof copyRequirements>['body']) =>
    mutateAsync({ params: { schoolId, id }, body });
}
