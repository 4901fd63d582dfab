import type { Template } from '@chalkweek/contract/school';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetup } from '../../../api/setup';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Card';
import { Screen } from '../../../components/screen/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { Loaded } from '../../../components/states/Loaded';
import { NextStep } from '../NextStep';
import { useRowEditor } from '../rows/useRowEditor';
import { TemplateCard } from './TemplateCard';
import { TemplateSheet } from './TemplateSheet';
import { WeekCard } from './WeekCard';
import { daysUsing } from './weekdays';

export default function TimingsScreen() {
  const { t } = useTranslation();
  const query = useSetup();
  const editor = useRowEditor(query.data?.school.templates);
  const [original, setOriginal] = useState<Template>();

  function startFrom(template?: Template) {
    setOriginal(template);
    editor.add();
  }
  const add = {
    icon: 'plus',
    label: t('setup.timings.add'),
    onPress: () => startFrom(),
  } as const;

  return (
    <Screen actions={[{ ...add, primary: true }]}>
      <Loaded query={query}>
        {({ school }) =>
          school.templates.length === 0 ? (
            <EmptyState
              icon="clock-outline"
              title={t('setup.timings.emptyTitle')}
              message={t('setup.timings.emptyMessage')}
            >
              <Button {...add} />
            </EmptyState>
          ) : (
            <>
              <NextStep school={school} after="timings" />
              <WeekCard school={school} />
              <Section title={t('setup.timings.templates')}>
                {school.templates.map(template => (
                  <TemplateCard
                    key={template.id}
                    template={template}
                    weekdays={daysUsing(school, template.id)}
                    onEdit={() => editor.open(template.id)}
                    onCopy={() => startFrom(template)}
                  />
                ))}
              </Section>
            </>
          )
        }
      </Loaded>
      {query.data && editor.isOpen && (
        <TemplateSheet
          key={editor.row?.id}
          setup={query.data}
          row={editor.row}
          original={original}
          onClose={editor.close}
        />
      )}
    </Screen>
  );
}
