import {
  changeLeave,
  getLeave,
  listLeave,
  listPublishedTimings,
  recordLeave,
  requestLeave,
} from '@chalkweek/contract/api/leave';
import type { FastifyInstance } from 'fastify';
import { schoolToday } from '../clock';
import { accessDenied } from '../http/refusal';
import { route } from '../http/route';
import { addApprovedLeave, addLeaveRequest } from './addLeave';
import { changeCover } from './context';
import { decideLeave } from './decideLeave';
import { asLeave, loadLeave, loadLeaveOf, loadOpenLeave } from './leaveRecords';
import { leaveSeenBy, refuseUninvolvedTeacher } from './privacy';
import { loadCalendar } from './schoolCalendar';

export function leaveRoutes(app: FastifyInstance) {
  route(app, listLeave, async ({ db, clock, school, query }) => {
    const rows = query.teacherId
      ? await loadLeaveOf(db, school.id, query.teacherId)
      : await loadOpenLeave(db, school.id, schoolToday(clock, school));
    return rows.map(asLeave);
  });

  route(app, getLeave, async ({ db, caller, params }) => {
    const row = await loadLeave(db, params.leaveId);
    refuseUninvolvedTeacher(caller, [row.teacherId]);
    return leaveSeenBy(caller, row);
  });

  route(app, listPublishedTimings, async ({ db, school, query }) => {
    const { timetables } = await loadCalendar(db, school.id, query);
    return timetables;
  });

  route(app, recordLeave, call =>
    changeCover(call, change => addApprovedLeave(change, call.body)).then(
      asLeave,
    ),
  );

  route(app, requestLeave, async call => {
    if (call.body.teacherId !== call.caller.teacherId) throw accessDenied();
    return leaveSeenBy(
      call.caller,
      await changeCover(call, change => addLeaveRequest(change, call.body)),
    );
  });

  route(app, changeLeave, call =>
    changeCover(call, change =>
      decideLeave(change, call.caller, call.params.leaveId, call.body),
    ).then(row => leaveSeenBy(call.caller, row)),
  );
}
