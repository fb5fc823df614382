import { screen } from '@testing-library/react-native';
import { positionInputSchema } from '@vault/domain';
import { pressButton, renderForm } from '../../../test/ui/render-form';
import { MonthField } from './MonthField';

function renderMonthFields(months: { startMonth: string; endMonth: string | null }) {
  return renderForm({
    schema: positionInputSchema,
    defaultValues: { type: 'job', title: 'Electrician', ...months },
    renderFields: (control) => (
      <>
        <MonthField control={control} name="startMonth" label="Start" />
        <MonthField control={control} name="endMonth" label="End" isOptional />
      </>
    ),
  });
}

it('selects a month 40 years back with two taps in the picker', async () => {
  const { onSubmit } = await renderMonthFields({ startMonth: '', endMonth: null });

  await pressButton('Start');
  await pressButton('1987');
  await pressButton('Mar');
  await pressButton('Submit');

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ startMonth: '1987-03' }));
});

it('opens on the stored month', async () => {
  await renderMonthFields({ startMonth: '2019-09', endMonth: null });

  await pressButton('Start');

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent('Sep');
});

it('changes the year of a stored month', async () => {
  await renderMonthFields({ startMonth: '2019-09', endMonth: null });

  await pressButton('Start');
  await pressButton(/Change year/);
  await pressButton('2004');
  await pressButton('Dec');

  expect(screen.getByRole('button', { name: 'Start' })).toHaveAccessibilityValue({
    text: 'Dec 2004',
  });
});

it('clears an optional month to null', async () => {
  const { onSubmit } = await renderMonthFields({ startMonth: '2019-09', endMonth: '2021-02' });

  await pressButton('End');
  await pressButton('Clear');
  await pressButton('Submit');

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ endMonth: null }));
});

it('does not offer to clear a required month', async () => {
  await renderMonthFields({ startMonth: '2019-09', endMonth: null });

  await pressButton('Start');

  expect(screen.queryByRole('button', { name: 'Clear' })).toBeNull();
});
