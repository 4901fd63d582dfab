import type { Edit } from '@chalkweek/contract/api/edits';
import { t } from '@chalkweek/contract/words';
import { matchEdit, restaffed } from '@chalkweek/engine/edit/apply';
import { refusalOf } from '@chalkweek/engine/edit/judge';
import { indexTimetable } from '@chalkweek/engine/edit/timetable';
import { indexSchool } from '@chalkweek/engine/schoolIndex';
import type { Transaction } from '../db/database';
import { refuseWhileImproving } from '../generation/jobDraft';
import { conflict, invalid } from '../http/refusal';
import { changeSetup } from '../setup/changeSetup';
import { readSchool } from '../setup/readSchool';
import { beginDraftEdit } from '../versions/drafts';
import {
  addLessons,
  loadLessons,
  removeLessons,
  type VersionKey,
} from '../versions/lessons';

/** Judges an edit against the draft and the set-up as they stand under the school's lock. */
export async function saveEdit(tx: Transaction, draft: VersionKey, sent: Edit) {
  await beginDraftEdit(tx, draft);
  const school = await readSchool(tx, draft.schoolId);
  const lessons = await loadLessons(tx, draft.id);

  const edit = matchEdit({ school, lessons }, sent);
  if (!edit) {
    await refuseWhileImproving(tx, draft);
    throw conflict(t('grid.refused.stale'));
  }
  const refusal = refusalOf(indexTimetable(indexSchool(school), lessons), edit);
  if (refusal) throw invalid(refusal);

  if (edit.staffing) {
    await changeSetup(tx, draft.schoolId, today => restaffed(today, edit));
  }
  await removeLessons(tx, edit.removed);
  await addLessons(tx, draft, edit.added);
}
