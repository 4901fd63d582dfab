import type { VersionSummary } from '@chalkweek/contract/api/versions';
import { formatDate } from '@chalkweek/contract/calendar';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { linkTo } from '../../navigation/linkTo';
import { formatInstant } from '../../utils/dates';

const LOOKS = {
  draft: { tone: 'warning', icon: 'pencil-outline' },
  published: { tone: 'success', icon: 'check-decagram-outline' },
  archived: { tone: 'neutral', icon: 'archive-outline' },
} as const;

interface Props {
  version: VersionSummary;
  /** An archived version is, until the one after it starts. */
  isInUse: boolean;
  onPublish: () => void;
  onMore: () => void;
}

export function VersionRow({ version, isInUse, onPublish, onMore }: Props) {
  const { t } = useTranslation();
  const { number, status, note, startDate } = version;
  const { tone, icon } = LOOKS[status];
  return (
    <ListRow
      {...linkTo('Grid', { versionId: version.id })}
      icon={useIsWide() ? icon : undefined}
      tone={tone}
      title={t('versions.name', { number })}
      subtitle={t('versions.made', {
        author: version.authorName,
        when: formatInstant(version.publishedAt ?? version.createdAt),
      })}
      actions={
        <>
          {status === 'draft' && (
            <Button
              variant="secondary"
              label={t('versions.actions.publish')}
              aria-label={t('versions.publish.title', { number })}
              onPress={onPublish}
            />
          )}
          <IconButton
            plain
            icon="dots-vertical"
            label={t('versions.actions.moreFor', { number })}
            onPress={onMore}
          />
        </>
      }
    >
      {note ? <Text>{note}</Text> : null}
      <Row wrap gap="xs">
        <Badge tone={tone} label={t(`versions.statuses.${status}`)} />
        {isInUse && <Badge tone="info" label={t('versions.inUse')} />}
        {startDate && (
          <Text variant="caption" muted>
            {t('versions.from', { date: formatDate(startDate) })}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}
