import { ListRow } from '../../../components/lists/ListRow';
import { RowsScreen } from '../rows/RowsScreen';
import { SubjectSheet } from './SubjectSheet';

export default function SubjectsScreen() {
  return (
    <RowsScreen
      list="subjects"
      describe={subject => subject.code}
      renderRow={(shown, subject) => (
        <ListRow {...shown} accent={subject.colour} />
      )}
      Sheet={SubjectSheet}
    />
  );
}
