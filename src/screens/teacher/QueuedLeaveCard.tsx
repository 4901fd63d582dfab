import { datesText } from '@chalkweek/contract/coverPhrases';
import { useTranslation } from 'react-i18next';
import type { QueuedLeave } from '../../api/client/leaveQueue';
import { useLeaveQueue } from '../../api/useLeaveQueue';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { confirm } from '../../components/overlays/confirm';
import { toastError } from '../../components/overlays/toast';
import { LeaveLine } from '../cover/leave/LeaveCard';

export function QueuedLeaveCard({ request }: { request: QueuedLeave }) {
  const { t } = useTranslation();
  const queue = useLeaveQueue();
  const { refusal, slotIndexes } = request;
  const dates = datesText(request);

  async function discard() {
    const agreed = await confirm({
      title: t('cover.queue.discardTitle'),
      action: t('common.form.discard'),
      destructive: true,
    });
    if (agreed) {
      queue.discard(request).catch(toastError);
    }
  }

  return (
    <Card>
      <LeaveLine
        leave={request}
        when={
          slotIndexes
            ? t('cover.queue.partDay', { dates, count: slotIndexes.length })
            : dates
        }
        badge={
          refusal ? (
            <Badge tone="danger" label={t('cover.queue.notSent')} />
          ) : (
            <Badge
              icon="cloud-upload-outline"
              label={t('cover.queue.waiting')}
            />
          )
        }
        action={
          <IconButton
            plain
            icon="trash-can-outline"
            label={t('cover.queue.discardFor', { dates })}
            onPress={discard}
          />
        }
      />
      {refusal ? <Banner tone="danger" message={refusal} /> : null}
    </Card>
  );
}
