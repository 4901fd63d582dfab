import {
  MOST_DAYS_AHEAD,
  publicationSchema,
} from '@chalkweek/contract/api/publishing';
import { addDays } from '@chalkweek/contract/calendar';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/errors';
import { useStartGeneration } from '../../api/generation';
import { usePublishVersion } from '../../api/publishing';
import { useVersions } from '../../api/versions';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/fields/DateField';
import { TextField } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { FormSheet } from '../../components/overlays/FormSheet';
import { toast } from '../../components/overlays/toast';
import { Text } from '../../components/Text';
import { useApiForm } from '../../hooks/useApiForm';
import { tones } from '../../theme/tokens';
import { useToday } from '../cover/useToday';
import type { VersionSheetProps } from './types';

function BrokenRules({
  version,
  problems,
  onClose,
}: VersionSheetProps & { problems: string[] }) {
  const { t } = useTranslation();
  const generation = useStartGeneration();
  return (
    <Card
      title={t('versions.publish.broken')}
      action={
        <Button
          variant="secondary"
          icon="wrench-outline"
          label={t('versions.actions.repair')}
          busy={generation.isPending}
          onPress={() => generation.repair(version.id).then(onClose)}
        />
      }
    >
      {problems.map(problem => (
        <Row key={problem} align="flex-start">
          <Icon name="alert-circle-outline" colour={tones.danger.ink} />
          <Text grow>{problem}</Text>
        </Row>
      ))}
    </Card>
  );
}

function Consequences() {
  const { t } = useTranslation();
  const current = useVersions().data?.find(
    ({ status }) => status === 'published',
  );
  return (
    <Banner message={t('versions.publish.notifies')}>
      {current && (
        <Text>
          {t('versions.publish.replaces', { number: current.number })}
        </Text>
      )}
    </Banner>
  );
}

export function PublishSheet({ version, onClose }: VersionSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { mutateAsync: publish, error } = usePublishVersion();
  const form = useApiForm(publicationSchema, {
    defaultValues: { startDate: today },
    async onSubmit({ note, startDate }) {
      const { number } = await publish({
        params: { versionId: version.id },
        // Today is left to the server, since the device's clock may be wrong.
        body: { note, startDate: startDate === today ? undefined : startDate },
      });
      onClose();
      toast(t('versions.publish.done', { number }));
    },
  });
  const problems = error instanceof ApiError ? error.problems : [];
  return (
    <FormSheet
      title={t('versions.publish.title', { number: version.number })}
      submitLabel={t('versions.actions.publish')}
      form={form}
      onClose={onClose}
    >
      {problems.length > 0 && (
        <BrokenRules version={version} problems={problems} onClose={onClose} />
      )}
      <DateField
        label={t('versions.publish.startDate')}
        hint={t('versions.publish.startHint')}
        min={today}
        max={addDays(today, MOST_DAYS_AHEAD)}
        {...form.field('startDate')}
      />
      <TextField
        optional
        label={t('versions.publish.note')}
        hint={t('versions.publish.noteHint')}
        {...form.field('note')}
      />
      {problems.length === 0 && <Consequences />}
    </FormSheet>
  );
}
