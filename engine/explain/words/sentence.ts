import { weekdayName } from '@chalkweek/contract/phrases';
import type { Finding } from '@chalkweek/contract/report';
import { t } from '@chalkweek/contract/words';
import { namesOf } from '../../names';
import type { SchoolIndex } from '../../schoolIndex';
import type { Blamed } from '../blame';
import { likenessOf, type Problem } from '../problems';
import { rowsOf } from '../subSchool';
import { leadsOf } from './limitWords';
import { Naming, periodsInWords } from './naming';
import { shortageSentence } from './shortageSentence';
import { tangleSentence } from './tangleSentence';

function closedPin(
  naming: Naming,
  proof: Extract<Blamed, { kind: 'pinClosed' }>,
): string {
  const { index } = naming;
  const words = {
    lessons: naming.lessons(leadsOf(index, proof)),
    time: namesOf(index).time(proof.time),
  };
  if (proof.limits.length === 0) {
    return t(
      index.slotAt(proof.time)
        ? 'causes.pin.inBreak'
        : 'causes.pin.outsideWeek',
      words,
    );
  }
  const { table } = proof.limits[0];
  if (table === 'requirements') return t('causes.pin.ownUnavailable', words);
  const ids = proof.limits.map(limit => limit.id);
  return t('causes.pin.unavailable', {
    ...words,
    name: naming.rows(table, ids),
    count: ids.length,
  });
}

function sentenceFor(naming: Naming, proof: Blamed): string {
  const { index } = naming;
  const rows = rowsOf(index.requirements, proof.requirementIds);
  const lessons = () => naming.lessons(leadsOf(index, proof));
  const { needed, room } = 'needed' in proof ? proof : { needed: 0, room: 0 };
  const words = {
    needed,
    room,
    amount: periodsInWords(needed),
    name:
      'owner' in proof ? naming.rows(proof.owner.table, proof.owner.ids) : '',
    time: 'time' in proof ? namesOf(index).time(proof.time) : '',
    day: 'weekday' in proof && proof.weekday ? weekdayName(proof.weekday) : '',
  };

  switch (proof.kind) {
    case 'noTeacher':
      return t('causes.noTeacher', {
        subject: naming.rows('subjects', [proof.subjectId]),
        classes: naming.rows(
          'classes',
          rows.map(row => row.classId),
        ),
      });
    case 'weekLoad':
      return t('causes.weekLoad', words);
    case 'staffing':
      return t('causes.staffing', {
        ...words,
        count: room,
        subjects: naming.rows('subjects', proof.subjectIds),
      });
    case 'blockSeats':
      return t(
        `causes.blockSeats.${proof.owner.table === 'rooms' ? 'rooms' : 'teachers'}`,
        {
          ...words,
          lessons: naming.lessons(rows),
        },
      );
    case 'pinClosed':
      return closedPin(naming, proof);
    case 'pinsExceed':
      return t(proof.weekday ? 'causes.pin.overDay' : 'causes.pin.overWeek', {
        ...words,
        lessons: lessons(),
      });
    case 'pinsTouch':
      return t('causes.pin.touching', { ...words, lessons: lessons() });
    case 'pinsCollide':
      return proof.owner.ids.length > 1
        ? t('causes.pin.collideInPool', {
            ...words,
            lessons: naming.lessons(rows),
          })
        : t('causes.pin.collide', { ...words, lessons: lessons() });
    case 'pinsOverwork':
      return t(`causes.pin.${proof.cap}`, words);
    case 'uncovered':
      return t('causes.uncovered', {
        ...words,
        classes: naming.rows('classes', proof.classIds),
      });
    case 'tangle':
      return tangleSentence(naming, proof);
    default:
      return shortageSentence(naming, proof);
  }
}

/** A problem as its plainest proof puts it. */
export function describeProblem(
  index: SchoolIndex,
  { proofs, requirementIds }: Problem,
): Finding {
  const naming = new Naming(index);
  const [plainest, ...others] = proofs;
  const sentence = sentenceFor(naming, plainest);
  const likeness = likenessOf(plainest);
  const alike = others.filter(
    proof => likeness && likenessOf(proof) === likeness,
  );
  const names =
    'owner' in plainest
      ? naming.rows(
          plainest.owner.table,
          alike.flatMap(proof => ('owner' in proof ? proof.owner.ids : [])),
        )
      : naming.lessons(alike.flatMap(proof => leadsOf(index, proof)));
  return naming.finding(
    names ? t('causes.likewise', { sentence, names }) : sentence,
    requirementIds,
  );
}
