import { type Edit, editDraft } from '@chalkweek/contract/api/edits';
import { getVersion, type Version } from '@chalkweek/contract/api/versions';
import {
  lessonsAfter,
  matchEdit,
  restaffed,
  reversed,
} from '@chalkweek/engine/edit/apply';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useApiMutation } from './useApiMutation';
import { queryKeyOf } from './useApiQuery';

function edited(draft: Version, sent: Edit): Version {
  const edit = matchEdit(draft, sent);
  if (!edit) {
    return draft;
  }
  // The next read brings the ids.
  const added = edit.added.map(lesson => ({ ...lesson, id: '' }));
  return {
    ...draft,
    school: restaffed(draft.school, edit),
    lessons: lessonsAfter(draft.lessons, { ...edit, added }),
  };
}

/** Edits show at once, go to the server in order, and are taken back if it refuses them. */
export function useSaveEdit(versionId: string) {
  const queryClient = useQueryClient();
  const unsaved = useRef(0);
  const { mutateAsync } = useApiMutation(editDraft, {
    scope: { id: versionId },
    invalidates: [],
  });
  const params = { versionId };
  const queryKey = queryKeyOf(getVersion, { params });
  const show = (edit: Edit) =>
    queryClient.setQueryData(queryKey, draft => draft && edited(draft, edit));

  return async (edit: Edit) => {
    unsaved.current++;
    await queryClient.cancelQueries({ queryKey });
    show(edit);
    try {
      await mutateAsync({ params, body: edit });
    } catch (error) {
      show(reversed(edit));
      throw error;
    } finally {
      // An earlier read would hide the edits that are still on their way.
      if (--unsaved.current === 0) {
        queryClient.invalidateQueries();
      }
    }
  };
}
