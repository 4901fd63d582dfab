import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderPart } from '../../test/render';
import { DateField, TimeField } from './DateField';

const platformPicker = () =>
  Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;

test.each([
  ['date', DateField, '2027-01-04', '2027-03-28'],
  ['time', TimeField, '08:30', '23:45'],
])(
  "a %s comes back from the phone's picker as it was shown",
  async (_, Control, value, picked) => {
    const onChange = jest.fn();
    await renderPart(
      <Control label="Start" value={value} onChange={onChange} />,
    );
    await userEvent.press(screen.getByRole('button', { name: /Start/ }));
    await act(async () =>
      platformPicker().onValueChange({}, new Date(2027, 2, 28, 23, 45)),
    );
    if (Platform.OS === 'ios') {
      await userEvent.press(screen.getByRole('button', { name: 'Done' }));
    }
    expect(onChange.mock.calls).toEqual([[picked]]);
  },
);
