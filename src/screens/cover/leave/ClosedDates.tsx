import {
  type ClosedDate,
  type Closure,
  closureSchema,
} from '@chalkweek/contract/api/cover';
import { addDays } from '@chalkweek/contract/calendar';
import { datesText } from '@chalkweek/contract/coverPhrases';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCloseDates,
  useClosedDates,
  useReopenDates,
} from '../../../api/cover';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Card';
import { TextField } from '../../../components/fields/TextField';
import { ListRow } from '../../../components/lists/ListRow';
import { confirm } from '../../../components/overlays/confirm';
import { FormSheet } from '../../../components/overlays/FormSheet';
import { toast } from '../../../components/overlays/toast';
import { Loaded } from '../../../components/states/Loaded';
import { Text } from '../../../components/Text';
import { useApiForm } from '../../../hooks/useApiForm';
import { useSchoolId } from '../../../session/useSession';
import { DateRangeFields } from './DateRangeFields';

/** Joins neighbouring dates that have the same note. */
function closuresOf(closed: ClosedDate[]) {
  const closures: Closure[] = [];
  for (const { date, note } of closed) {
    const last = closures.at(-1);
    if (last?.note === note && addDays(last.endDate, 1) === date) {
      last.endDate = date;
    } else {
      closures.push({ startDate: date, endDate: date, note });
    }
  }
  return closures;
}

function ClosureRow({ closure: { note, ...query } }: { closure: Closure }) {
  const { t } = useTranslation();
  const schoolId = useSchoolId();
  const reopen = useReopenDates();
  const dates = datesText(query);

  async function askToReopen() {
    const agreed = await confirm({
      title: t('cover.closed.reopenTitle'),
      message: t('cover.closed.reopenMessage', { dates }),
      action: t('cover.closed.reopen'),
    });
    if (agreed) {
      reopen.run(
        { params: { schoolId }, query },
        { toast: t('cover.closed.reopened') },
      );
    }
  }

  return (
    <ListRow
      icon="calendar-lock-outline"
      tone="neutral"
      title={dates}
      subtitle={note}
      actions={
        <Button
          variant="text"
          label={t('cover.closed.reopen')}
          aria-label={t('cover.closed.reopenFor', { dates })}
          busy={reopen.isPending}
          onPress={askToReopen}
        />
      }
    />
  );
}

function ClosureSheet({
  date,
  onClose,
}: {
  date: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const schoolId = useSchoolId();
  const close = useCloseDates();
  const form = useApiForm(closureSchema, {
    defaultValues: { startDate: date, endDate: date },
    async onSubmit(body) {
      await close.mutateAsync({ params: { schoolId }, body });
      toast(t('cover.closed.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('cover.closed.formTitle')}
      form={form}
      onClose={onClose}
    >
      <DateRangeFields
        start={form.field('startDate')}
        end={form.field('endDate')}
      />
      <TextField
        optional
        label={t('cover.closed.note')}
        hint={t('cover.closed.noteHint')}
        {...form.field('note')}
      />
      <Banner message={t('cover.closed.warning')} />
    </FormSheet>
  );
}

export function ClosedDates({ date }: { date: string }) {
  const { t } = useTranslation();
  const query = useClosedDates();
  const [isAdding, setAdding] = useState(false);
  return (
    <Section
      title={t('cover.closed.title')}
      action={
        <Button
          variant="text"
          icon="plus"
          label={t('cover.closed.add')}
          onPress={() => setAdding(true)}
        />
      }
    >
      <Loaded query={query}>
        {closed =>
          closed.length === 0 ? (
            <Text muted>{t('cover.closed.none')}</Text>
          ) : (
            closuresOf(closed).map(closure => (
              <ClosureRow key={closure.startDate} closure={closure} />
            ))
          )
        }
      </Loaded>
      {isAdding && (
        <ClosureSheet date={date} onClose={() => setAdding(false)} />
      )}
    </Section>
  );
}
