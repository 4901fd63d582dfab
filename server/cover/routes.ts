import {
  assignSubstitute,
  changeSubstitution,
  closeDates,
  getCoverDay,
  getSubstitution,
  listClosedDates,
  listSubstitutions,
  reopenDates,
  suggestSubstitutes,
} from '@chalkweek/contract/api/cover';
import { getSchedule } from '@chalkweek/contract/api/schedule';
import type { FastifyInstance } from 'fastify';
import { schoolToday } from '../clock';
import { route } from '../http/route';
import { unlessUnchanged } from '../http/unchanged';
import { loadVacancy } from './candidates';
import { closeSchool, reopenSchool } from './closedDates';
import { changeCover } from './context';
import { loadCoverDay } from './coverDay';
import { leaveRoutes } from './leaveRoutes';
import { refuseUninvolvedTeacher } from './privacy';
import { loadSchedule } from './schedule';
import { readScheduleStamp } from './scheduleStamp';
import { loadClosedDates } from './schoolCalendar';
import {
  decideSubstitution,
  loadSubstitution,
  proposeSubstitute,
} from './substitute';
import { loadSubstitutionPage } from './substitutionList';
import { substitutionReader, teachersIn } from './substitutionState';

function substitutionRoutes(app: FastifyInstance) {
  route(app, getCoverDay, ({ db, clock, school, query }) =>
    loadCoverDay(db, clock, school, query.date),
  );

  route(app, suggestSubstitutes, async ({ db, school, query }) => {
    const { candidates } = await loadVacancy(db, school.id, query);
    return candidates;
  });

  route(app, listSubstitutions, ({ db, clock, school, query }) =>
    loadSubstitutionPage(db, clock, school, query),
  );

  route(app, getSubstitution, async ({ db, clock, school, caller, params }) => {
    const row = await loadSubstitution(db, params.substitutionId);
    refuseUninvolvedTeacher(caller, teachersIn([row]));
    return substitutionReader(clock, school)(row);
  });

  route(app, assignSubstitute, call =>
    changeCover(call, change => proposeSubstitute(change, call.body)),
  );

  route(app, changeSubstitution, call => {
    const { caller, params, body } = call;
    return changeCover(call, change =>
      decideSubstitution(change, caller, params.substitutionId, body),
    );
  });
}

function closedDateRoutes(app: FastifyInstance) {
  route(app, listClosedDates, ({ db, clock, school }) =>
    loadClosedDates(db, [school.id], { from: schoolToday(clock, school) }),
  );

  route(app, closeDates, call =>
    changeCover(call, change => closeSchool(change, call.body)),
  );

  route(app, reopenDates, call =>
    changeCover(call, change => reopenSchool(change, call.query)),
  );
}

export function coverRoutes(app: FastifyInstance) {
  leaveRoutes(app);
  substitutionRoutes(app);
  closedDateRoutes(app);

  route(app, getSchedule, async call => {
    const { caller, params, reply } = call;
    const stamp = await readScheduleStamp(call, {
      ...params,
      userId: caller.userId,
    });
    return unlessUnchanged(reply, stamp, () => loadSchedule(call, stamp));
  });
}
