import type { ClassGroup } from '@chalkweek/contract/school';
import { requirementsByClass } from '@chalkweek/engine/classLoad';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout';
import { ClassLoad } from './ClassLoad';
import { CopySheet } from './CopySheet';
import { OwnerLists, type ViewProps } from './OwnerLists';

export function ByClass(view: ViewProps) {
  const { t } = useTranslation();
  const { setup } = view;
  const { classes } = setup.school;
  const [copied, setCopied] = useState<ClassGroup>();
  return (
    <>
      <OwnerLists
        {...view}
        table="classes"
        owners={classes}
        rowsByOwner={useMemo(() => requirementsByClass(setup), [setup])}
        renderLoad={(group, rows) => (
          <ClassLoad setup={setup} group={group} rows={rows} />
        )}
        renderTools={(group, rows) =>
          rows.some(({ classId }) => classId === group.id) && (
            <Row>
              <Button
                variant="secondary"
                icon="content-copy"
                label={t('setup.requirements.copy.open')}
                onPress={() => setCopied(group)}
              />
            </Row>
          )
        }
      />
      {copied && (
        <CopySheet
          source={copied}
          classes={classes}
          onClose={() => setCopied(undefined)}
        />
      )}
    </>
  );
}
