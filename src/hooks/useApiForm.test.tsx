import { teacherSchema } from '@chalkweek/contract/school';
import {
  fireEventAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { ApiError } from '../api/errors';
import { MoreOptions } from '../components/fields/MoreOptions';
import { MultiPickerField } from '../components/fields/PickerField';
import { NumberField, TextField } from '../components/fields/TextField';
import { FormSheet } from '../components/overlays/FormSheet';
import { renderPart } from '../test/render';
import { useApiForm } from './useApiForm';

const ADA = { id: 't1', name: 'Ada', maxPeriodsPerWeek: 20, maxDaysPerWeek: 4 };
const SUBJECTS = Array.from({ length: 500 }, (_, n) => ({
  value: `s${n}`,
  label: `Café ${n}`,
}));
let onSubmit, onClose;

function TeacherForm() {
  const form = useApiForm(teacherSchema, { defaultValues: ADA, onSubmit });
  return (
    <FormSheet title="Teacher" form={form} onClose={onClose}>
      <TextField label="Name" {...form.field('name')} />
      <MultiPickerField
        label="Subjects"
        options={SUBJECTS}
        {...form.field('subjectIds')}
      />
      <MoreOptions>
        <NumberField optional label="Days" {...form.field('maxDaysPerWeek')} />
      </MoreOptions>
    </FormSheet>
  );
}

const press = name => userEvent.press(screen.getByRole('button', { name }));
const input = label =>
  screen.getByLabelText(label, { includeHiddenElements: true });
const enter = (label, text) => fireEventAsync.changeText(input(label), text);

beforeEach(() => {
  onSubmit = jest.fn();
  onClose = jest.fn();
  return renderPart(<TeacherForm />);
});

test('a folded field shows its error, which goes once it is put right', async () => {
  await enter('Days', '4x');
  await press('Save');
  expect(screen.getByText('Must be a number.')).toBeVisible();
  expect(input('Days')).toHaveDisplayValue('4x');
  expect(onSubmit).not.toHaveBeenCalled();
  await enter('Days', '');
  expect(screen.queryByText('Must be a number.')).toBeNull();
  await press('Save');
  expect(onSubmit).toHaveBeenCalledWith({ ...ADA, maxDaysPerWeek: undefined });
});

test("the server's complaints all show, what was typed stays, and it can be sent again", async () => {
  const fields = {
    name: 'This name is taken.',
    email: 'This address is taken.',
  };
  onSubmit.mockRejectedValueOnce(new ApiError(422, { reason: 'No', fields }));
  await enter('Name', 'Ben');
  await press('Save');
  expect(input('Name')).toHaveProp('accessibilityHint', fields.name);
  expect(screen.getByText(fields.email)).toBeVisible();
  expect(input('Name')).toHaveDisplayValue('Ben');
  await press('Save');
  expect(onSubmit).toHaveBeenCalledTimes(2);
});

test("a stale edit gives way to the server's version", async () => {
  const current = { id: 't1', name: 'Ada Okafor', maxPeriodsPerWeek: 18 };
  onSubmit.mockRejectedValueOnce(
    new ApiError(409, { reason: 'Stale', current }),
  );
  await enter('Name', 'Ben');
  await press('Save');
  expect(screen.getByText(/Someone else changed this/)).toBeVisible();
  expect(input('Name')).toHaveDisplayValue('Ada Okafor');
  await press('Save');
  expect(onSubmit).toHaveBeenLastCalledWith(current);
});

test('closing asks before it drops typed text', async () => {
  async function closeAnd(answer) {
    await press('Close');
    await press(answer);
    if (Platform.OS === 'ios') {
      await fireEventAsync(screen.UNSAFE_getAllByType(Modal).at(-1), 'dismiss');
    }
  }
  await enter('Name', 'Ben');
  await closeAnd('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  await closeAnd('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a picker draws few of its 500 options, and finds any of them', async () => {
  await press(/Subjects/);
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
  await enter('Search', '499 CAFE');
  await userEvent.press(screen.getByRole('checkbox', { name: /Café 499/ }));
  await press('Done');
  await press('Save');
  expect(onSubmit).toHaveBeenCalledWith({ ...ADA, subjectIds: ['s499'] });
});
