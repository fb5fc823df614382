import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { allowBlank, calendarDateSchema, type Locale } from '@vault/domain';
import { z } from 'zod';
import { pressButton, renderForm } from '../../../test/ui/render-form';
import { DateField } from './DateField';

function renderDateField(
  issueDate: string | null,
  { locale, maxDate }: { locale?: Locale; maxDate?: string } = {},
) {
  return renderForm({
    schema: z.object({ issueDate: allowBlank(calendarDateSchema) }),
    defaultValues: { issueDate },
    renderFields: (control) => (
      <DateField control={control} name="issueDate" label="Issue date" maxDate={maxDate} />
    ),
    locale,
  });
}

const getInput = () => screen.getByLabelText('Issue date');

it.each(['12.04.2024', '12/4/24', '2024-04-12', ' 12 april 2024 '])(
  'submits "%s" as 2024-04-12',
  async (text) => {
    const { onSubmit } = await renderDateField(null);

    await userEvent.type(getInput(), text);
    await pressButton('Submit');

    expect(onSubmit).toHaveBeenCalledWith({ issueDate: '2024-04-12' });
  },
);

it('does not reformat a parsable prefix during typing', async () => {
  await renderDateField(null);

  await userEvent.type(getInput(), '12.04.20', { skipBlur: true });

  expect(getInput()).toHaveDisplayValue('12.04.20');
});

it.each([
  ['en', '3 Mar 2024'],
  ['de', '3. März 2024'],
] as const)('formats the date on blur in %s', async (locale, expected) => {
  await renderDateField(null, { locale });

  await userEvent.type(getInput(), '3.3.2024');

  expect(getInput()).toHaveDisplayValue(expected);
});

it.each(['31.02.2024', '2024-02-31', 'last spring'])('keeps "%s" and rejects it', async (text) => {
  const { onSubmit } = await renderDateField(null);

  await userEvent.type(getInput(), text);
  await pressButton('Submit');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a date such as 31/03/2024.');
  expect(getInput()).toHaveDisplayValue(text);
  expect(onSubmit).not.toHaveBeenCalled();
});

it('submits null after the text is cleared', async () => {
  const { onSubmit } = await renderDateField('2024-04-12');

  await userEvent.clear(getInput());
  await pressButton('Submit');

  expect(onSubmit).toHaveBeenCalledWith({ issueDate: null });
});

it('replaces typed text with the date from setValue', async () => {
  const { updateForm } = await renderDateField(null);
  await userEvent.type(getInput(), '12.', { skipBlur: true });

  await updateForm((form) => form.setValue('issueDate', '2020-09-01'));

  expect(getInput()).toHaveDisplayValue('1 Sep 2020');
});

it('shows the date selected in the calendar', async () => {
  await renderDateField(null);

  await pressButton('Calendar for Issue date');
  fireEvent.changeText(screen.getByTestId('date-picker'), '2025-03-31');
  await pressButton('Done');

  expect(getInput()).toHaveDisplayValue('31 Mar 2025');
});

it('preselects maxDate in the calendar when today is later', async () => {
  await renderDateField(null, { maxDate: '2010-12-31' });

  await pressButton('Calendar for Issue date');
  await pressButton('Done');

  expect(getInput()).toHaveDisplayValue('31 Dec 2010');
});
