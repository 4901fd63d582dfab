import { factLine, listOf } from '@chalkweek/contract/phrases';
import type { Requirement } from '@chalkweek/contract/school';
import { namesOf } from '@chalkweek/engine/names';
import type { SchoolIndex } from '@chalkweek/engine/schoolIndex';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import { closureFact } from '../wording';
import type { Flag } from './findings';

interface Props {
  setup: SchoolIndex;
  row: Requirement;
  /** The class whose list this is, which need not be named again. */
  inClassId?: string;
  flags: Flag[];
  onPress: () => void;
}

export function RequirementRow({
  setup,
  row,
  inClassId,
  flags,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const names = namesOf(setup);
  const partners = setup
    .blockOf(row)
    .filter(({ id }) => id !== row.id)
    .map(({ id }) => names.requirement(id));
  const facts = factLine(
    row.teacherId
      ? names.teacher(row.teacherId)
      : t('setup.requirements.anyTeacher'),
    t('setup.requirements.perDay', { count: row.maxPerDay }),
    row.doublesPerWeek
      ? t('setup.requirements.doubles', { count: row.doublesPerWeek })
      : row.allowDouble && t('setup.requirements.doublesAllowed'),
    row.roomIds && listOf(row.roomIds.map(names.room), 'or', 3),
    row.fixedSlots?.length &&
      t('setup.times.fixedCount', { count: row.fixedSlots.length }),
    closureFact(row),
    partners.length &&
      t('setup.requirements.together', { others: listOf(partners, 'and', 3) }),
  );
  return (
    <ListRow
      title={
        row.classId === inClassId
          ? names.subject(row.subjectId)
          : names.requirement(row.id)
      }
      subtitle={facts}
      accent={setup.subjects.get(row.subjectId)?.colour}
      trailing={
        <Badge
          tone="primary"
          label={t('setup.requirements.perWeek', { count: row.periodsPerWeek })}
        />
      }
      onPress={onPress}
    >
      {flags.length > 0 &&
        flags.map(({ message, tone }, position) => (
          <Text key={position} variant="caption" tone={tone}>
            {message}
          </Text>
        ))}
    </ListRow>
  );
}
