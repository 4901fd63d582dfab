import { factLine } from '@chalkweek/contract/phrases';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { RowsScreen } from '../rows/RowsScreen';
import { closureFact } from '../wording';
import { RoomSheet } from './RoomSheet';

export default function RoomsScreen() {
  const { t } = useTranslation();
  return (
    <RowsScreen
      list="rooms"
      describe={room =>
        factLine(
          room.capacity && t('setup.rooms.seats', { count: room.capacity }),
          closureFact(room),
        )
      }
      renderRow={shown => <ListRow {...shown} icon="door" />}
      Sheet={RoomSheet}
    />
  );
}
