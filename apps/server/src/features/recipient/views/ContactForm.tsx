import type { ContactInput, Locale } from '@vault/domain';
import { FormField } from '../../../pages/FormField';
import type { FormState } from '../../../pages/parse-form';
import { RECIPIENT_TEXTS } from './texts';

interface ContactFormProps {
  linkPath: string;
  form: FormState;
  locale: Locale;
}

export function ContactForm({ linkPath, form, locale }: ContactFormProps) {
  const texts = RECIPIENT_TEXTS[locale].contact;

  function getFieldProps(name: keyof ContactInput) {
    return { name, label: texts.labels[name], value: form.values[name], error: form.errors[name] };
  }

  return (
    <form method="post" action={`${linkPath}/contacts`} class="stack">
      <h2>{texts.heading}</h2>
      <FormField {...getFieldProps('company')} autocomplete="organization" />
      <FormField {...getFieldProps('name')} autocomplete="name" />
      <FormField {...getFieldProps('email')} autocomplete="email" inputmode="email" />
      <FormField {...getFieldProps('note')} isOptional isMultiline />
      <small>{texts.notice}</small>
      <button class="button primary">{texts.submit}</button>
    </form>
  );
}
