import type { TemplateForm } from '@chalkweek/contract/setupForms';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TimeField } from '../../../components/fields/DateField';
import { SubmitContext } from '../../../components/fields/Field';
import { NumberField } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout';
import { useApiForm } from '../../../hooks/useApiForm';
import { useIsWide } from '../../../hooks/useIsWide';
import { dayPlanSchema, fillDay, USUAL_BREAK, USUAL_DAY } from './dayPlan';

/** Works out a day's slots from a start time, a period length and the breaks. */
export function QuickFill({
  onFill,
}: {
  onFill: (slots: TemplateForm['slots']) => void;
}) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const Line = isWide ? Row : Column;
  const { field, submit } = useApiForm(dayPlanSchema, {
    defaultValues: USUAL_DAY,
    onSubmit: plan => onFill(fillDay(plan)),
  });
  const { value: breaks, onChange: setBreaks } = field('breaks');
  const addBreak = () =>
    setBreaks([
      ...breaks,
      {
        ...USUAL_BREAK,
        after: (breaks.at(-1)?.after || 0) + USUAL_BREAK.after,
      },
    ]);
  return (
    <SubmitContext value={submit}>
      <Card>
        <Line align="stretch">
          <TimeField
            grow={isWide}
            label={t('setup.timings.fill.start')}
            {...field('start')}
          />
          <Row grow={isWide} align="flex-start">
            <NumberField
              grow
              label={t('setup.timings.fill.periods')}
              {...field('periods')}
            />
            <NumberField
              grow
              label={t('setup.timings.fill.minutes')}
              {...field('minutes')}
            />
          </Row>
        </Line>
        {breaks.map((pause, position) => {
          const numbered = { number: position + 1 };
          return (
            <Row key={position} align="flex-end">
              <NumberField
                grow
                label={t('setup.timings.fill.breakAfter', numbered)}
                {...field(`breaks.${position}.after`)}
              />
              <NumberField
                grow
                label={t('setup.timings.fill.breakMinutes', numbered)}
                {...field(`breaks.${position}.minutes`)}
              />
              <IconButton
                plain
                icon="close"
                label={t('setup.timings.fill.removeBreak', numbered)}
                onPress={() =>
                  setBreaks(breaks.filter(other => other !== pause))
                }
              />
            </Row>
          );
        })}
        <Row wrap justify="space-between">
          <Button
            variant="text"
            icon="plus"
            label={t('setup.timings.fill.addBreak')}
            onPress={addBreak}
          />
          <Button
            variant="secondary"
            label={t('setup.timings.fill.run')}
            onPress={submit}
          />
        </Row>
      </Card>
    </SubmitContext>
  );
}
