import { resources, type SetupRow } from '@chalkweek/contract/api/setup';
import type { Time } from '@chalkweek/contract/school';
import type { Day } from '@chalkweek/engine/schoolIndex';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Stamped, useRowWrites } from '../../../api/setup';
import { Card } from '../../../components/Card';
import { toastError } from '../../../components/overlays/toast';
import { Text } from '../../../components/Text';
import { TimesField } from './TimesField';

/** Each tap shows at once and is saved. Taps made during a save go together in the next. */
export function TeacherAvailability({
  teacher,
  week,
}: {
  teacher: SetupRow<'teachers'>;
  week: Day[];
}) {
  const { t } = useTranslation();
  const { save } = useRowWrites(resources.teachers);
  const [tapped, setTapped] = useState<Time[]>();
  const [isSaved, setSaved] = useState(false);
  const unsent = useRef<Time[]>(undefined);

  async function saveInTurn() {
    let stored: Stamped = teacher;
    try {
      while (unsent.current) {
        const unavailable = unsent.current;
        stored = await save({ ...teacher, unavailable }, stored);
        if (unsent.current === unavailable) {
          unsent.current = undefined;
        }
      }
      setSaved(true);
    } catch (error) {
      unsent.current = undefined;
      toastError(error);
    }
    setTapped(undefined);
  }

  function change(times: Time[]) {
    const isSaving = unsent.current !== undefined;
    unsent.current = times;
    setTapped(times);
    setSaved(false);
    if (!isSaving) {
      saveInTurn();
    }
  }

  return (
    <Card
      title={t('setup.times.unavailable')}
      action={
        isSaved && (
          <Text role="status" variant="label" tone="success">
            {t('common.saved')}
          </Text>
        )
      }
    >
      <TimesField
        hideLabel
        week={week}
        value={tapped ?? teacher.unavailable}
        onChange={change}
      />
    </Card>
  );
}
