import { screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';
import { pressButton, renderForm } from '../../../test/ui/render-form';
import { SelectField } from './SelectField';

const OPTIONS = [
  { value: 'driving', label: 'Führerschein' },
  ...Array.from({ length: 10 }, (_, index) => ({ value: `type-${index}`, label: `Type ${index}` })),
];

function renderSelectField(certType: string | null) {
  return renderForm({
    schema: z.object({ certType: z.string().nullable() }),
    defaultValues: { certType },
    renderFields: (control) => (
      <SelectField
        control={control}
        name="certType"
        label="Type"
        options={OPTIONS}
        nullLabel="None"
      />
    ),
  });
}

it.each([
  ['Führerschein', 'driving'],
  ['None', null],
])('submits the option "%s" as %j', async (name, expected) => {
  const { onSubmit } = await renderSelectField('type-1');

  await pressButton('Type');
  await userEvent.press(screen.getByRole('radio', { name }));
  await pressButton('Submit');

  expect(onSubmit).toHaveBeenCalledWith({ certType: expected });
});

it.each(['führer', ' FÜHRER ', 'fuhrer'])('finds only "Führerschein" for "%s"', async (query) => {
  await renderSelectField(null);

  await pressButton('Type');
  await userEvent.type(screen.getByRole('searchbox'), query);

  expect(screen.getByRole('radio')).toHaveTextContent('Führerschein');
});
