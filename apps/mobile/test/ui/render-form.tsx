import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { Locale } from '@vault/domain';
import { createRef, useImperativeHandle, type ReactNode } from 'react';
import type { Control, DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { z } from 'zod';
import { createI18n } from '../../src/i18n/create-i18n';
import { PlatformContext } from '../../src/platform/PlatformContext';
import { Button } from '../../src/ui/controls/Button';
import { useZodForm } from '../../src/ui/form/use-zod-form';
import { createFakePlatform } from '../fakes/fake-platform';

interface FormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  renderFields: (control: Control<Input, unknown, Output>) => ReactNode;
  locale?: Locale;
}

export function pressButton(name: string | RegExp): Promise<void> {
  return userEvent.press(screen.getByRole('button', { name }));
}

/** Renders fields and a "Submit" button, whose parsed values go to `onSubmit`. */
export async function renderForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  renderFields,
  locale = 'en',
}: FormOptions<Input, Output>) {
  const platform = await createFakePlatform({ apiUrl: 'http://api.invalid' });
  // Fields use only the clock and the views, which outlive dispose.
  await platform.dispose();
  const formRef = createRef<UseFormReturn<Input, unknown, Output>>();
  const onSubmit = jest.fn<undefined, [Output]>();

  function Form() {
    const form = useZodForm(schema, defaultValues);
    useImperativeHandle(formRef, () => form);
    const submitForm = form.handleSubmit((values) => onSubmit(values));
    return (
      <>
        {renderFields(form.control)}
        <Button label="Submit" onPress={() => void submitForm()} />
      </>
    );
  }

  function updateForm(update: (form: UseFormReturn<Input, unknown, Output>) => void) {
    return act(() => {
      if (!formRef.current) throw new Error('formRef is not attached');
      update(formRef.current);
      return Promise.resolve();
    });
  }

  render(
    <PlatformContext value={platform}>
      <I18nextProvider i18n={createI18n(locale)}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <Form />
        </SafeAreaInsetsContext>
      </I18nextProvider>
    </PlatformContext>,
  );
  return { onSubmit, updateForm };
}
