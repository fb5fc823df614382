import { screen } from '@testing-library/react-native';
import { positionInputSchema, type PositionInput } from '@vault/domain';
import { z } from 'zod';
import { pressButton, renderForm } from '../../../test/ui/render-form';
import { MonthField } from './MonthField';
import { TextField } from './TextField';

function renderPositionForm(values: Partial<PositionInput>) {
  return renderForm({
    schema: positionInputSchema,
    defaultValues: { type: 'job', title: 'Nurse', startMonth: '2020-05', ...values },
    renderFields: (control) => (
      <>
        <TextField control={control} name="title" label="Title" />
        <MonthField control={control} name="endMonth" label="End" />
      </>
    ),
  });
}

it('submits the output of the schema', async () => {
  const { onSubmit } = await renderPositionForm({ title: ' Nurse ', organisation: '' });

  await pressButton('Submit');

  expect(onSubmit).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Nurse', organisation: null }),
  );
});

it('shows the translated error of a rule that compares fields', async () => {
  await renderPositionForm({ startMonth: '2020-05', endMonth: '2020-04' });

  await pressButton('Submit');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The end month cannot be before the start month.',
  );
});

it('removes an error that a change of another field corrects', async () => {
  const { updateForm } = await renderPositionForm({ startMonth: '2020-05', endMonth: '2020-04' });
  await pressButton('Submit');

  await updateForm((form) => form.setValue('startMonth', '2019-01'));

  expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps an error that a change of another field does not correct', async () => {
  const { updateForm } = await renderPositionForm({ title: '' });
  await pressButton('Submit');

  await updateForm((form) => form.setValue('startMonth', '2019-01'));

  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field.');
});

it('keeps an error from setError when another field changes', async () => {
  const { updateForm } = await renderPositionForm({});
  await updateForm((form) => form.setError('title', { message: 'Rejected by the API' }));

  await updateForm((form) => form.setValue('startMonth', '2019-01'));

  expect(screen.getByRole('alert')).toHaveTextContent('Rejected by the API');
});

it('does not submit when an issue has no path', async () => {
  const { onSubmit } = await renderForm({
    schema: z.object({ title: z.string() }).refine(() => false),
    defaultValues: { title: 'Nurse' },
    renderFields: () => null,
  });

  await pressButton('Submit');

  expect(onSubmit).not.toHaveBeenCalled();
});
