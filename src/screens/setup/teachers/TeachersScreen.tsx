import { useWorkloads } from '../../../api/overview';
import { ListRow } from '../../../components/lists/ListRow';
import { linkTo } from '../../../navigation/linkTo';
import { InviteAll } from '../../accounts/InviteAll';
import { RowsScreen } from '../rows/RowsScreen';
import { subjectsLine } from '../wording';
import { TeacherSheet } from './TeacherSheet';
import { Utilisation } from './Utilisation';

export default function TeachersScreen() {
  const workloads = useWorkloads().data;
  return (
    <RowsScreen
      list="teachers"
      header={<InviteAll />}
      describe={subjectsLine}
      renderRow={(shown, { id }) => {
        const load = workloads?.byTeacher.get(id);
        return (
          <ListRow
            {...shown}
            {...linkTo('TeacherDetail', { teacherId: id })}
            aside={
              workloads &&
              load && (
                <Utilisation load={load} isPublished={workloads.isPublished} />
              )
            }
          />
        );
      }}
      Sheet={TeacherSheet}
    />
  );
}
