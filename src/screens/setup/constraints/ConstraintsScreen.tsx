import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetup } from '../../../api/setup';
import { Segmented } from '../../../components/choices';
import { Screen } from '../../../components/screen/Screen';
import { Loaded } from '../../../components/states/Loaded';
import { useScreenParams } from '../../../navigation/useScreenParams';
import { SheetImport } from '../../sheet/SheetImport';
import { useRowEditor } from '../rows/useRowEditor';
import { ByClass } from './ByClass';
import { ByTeacher } from './ByTeacher';
import { RequirementSheet } from './RequirementSheet';

const VIEWS = { classId: ByClass, teacherId: ByTeacher };

export default function ConstraintsScreen() {
  const { t } = useTranslation();
  const [params, setParams] = useScreenParams<'Constraints'>();
  const { classId, teacherId, action } = params;
  const query = useSetup();
  const rows = query.data?.school.requirements;
  const editor = useRowEditor(rows);
  const [listedBy, setListedBy] = useState<keyof typeof VIEWS>('classId');
  const by = (classId && 'classId') || (teacherId && 'teacherId') || listedBy;
  const Lists = VIEWS[by];

  function choose(id?: string) {
    setListedBy(by);
    setParams({ [by]: id });
  }

  const switcher = (
    <Segmented
      label={t('setup.requirements.view')}
      options={[
        { value: 'classId', label: t('setup.requirements.byClass') },
        { value: 'teacherId', label: t('setup.requirements.byTeacher') },
      ]}
      value={by}
      onChange={setListedBy}
    />
  );

  return (
    <Screen
      scroll={false}
      subtitle={rows && t('setup.requirements.count', { count: rows.length })}
      actions={[
        {
          icon: 'file-table-outline',
          label: t('setup.requirements.import'),
          onPress: () => setParams({ action: 'import' }),
        },
        {
          primary: true,
          icon: 'plus',
          label: t('setup.requirements.add'),
          onPress: editor.add,
        },
      ]}
    >
      <Loaded query={query}>
        {setup => (
          <>
            <Lists
              setup={setup}
              switcher={switcher}
              chosenId={params[by]}
              onChoose={choose}
              editor={editor}
            />
            {editor.isOpen && (
              <RequirementSheet
                key={editor.row?.id}
                setup={setup}
                row={editor.row}
                preset={{ classId, teacherId }}
                onClose={editor.close}
              />
            )}
          </>
        )}
      </Loaded>
      {action === 'import' && (
        <SheetImport onClose={() => setParams({ action: undefined })} />
      )}
    </Screen>
  );
}
