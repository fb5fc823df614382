import { screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';
import { pressButton, renderForm } from '../../../test/ui/render-form';
import { NumberField } from './NumberField';

function renderNumberField() {
  return renderForm({
    schema: z.object({ monthCount: z.int().nullable() }),
    defaultValues: { monthCount: 12 },
    renderFields: (control) => <NumberField control={control} name="monthCount" label="Months" />,
  });
}

it.each([
  ['24', 24],
  [' 6 ', 6],
  ['', null],
])('submits "%s" as %j', async (text, expected) => {
  const { onSubmit } = await renderNumberField();

  await userEvent.paste(screen.getByLabelText('Months'), text);
  await pressButton('Submit');

  expect(onSubmit).toHaveBeenCalledWith({ monthCount: expected });
});

it('rejects a fraction', async () => {
  await renderNumberField();

  await userEvent.paste(screen.getByLabelText('Months'), '1,5');
  await pressButton('Submit');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number.');
});
