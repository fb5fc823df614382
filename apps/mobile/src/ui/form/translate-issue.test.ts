import { createRequiredTextSchema, emailSchema, type Locale } from '@vault/domain';
import { z } from 'zod';
import { createI18n } from '../../i18n/create-i18n';
import { translateIssue } from './translate-issue';

function getMessages(schema: z.ZodType, input: unknown, locale: Locale) {
  const { t } = createI18n(locale);
  return schema.safeParse(input).error?.issues.map((issue) => translateIssue(issue, t));
}

it.each([
  ['  ', 'Fill in this field.', createRequiredTextSchema(5)],
  [null, 'Fill in this field.', z.string()],
  ['abcdef', 'Enter no more than 5 characters.', createRequiredTextSchema(5)],
  ['abc', 'Enter at least 10 characters.', z.string().min(10)],
  [0, 'Enter 1 or more.', z.int().min(1)],
  [601, 'Enter 600 or less.', z.int().max(600)],
  [1.5, 'Enter a whole number.', z.int()],
  [[], 'Choose at least 1.', z.array(z.string()).min(1)],
  [['a', 'b'], 'Choose no more than 1.', z.array(z.string()).max(1)],
  [null, 'Choose an option.', z.enum(['job'])],
  ['anna@', 'Enter an e-mail address such as name@example.com.', emailSchema],
  ['abc', 'Check this entry.', z.uuid()],
])('translates the issue for %j as "%s"', (input, expected, schema) => {
  expect(getMessages(schema, input, 'en')).toEqual([expected]);
});

it('translates into German', () => {
  expect(getMessages(z.string().max(2), 'abc', 'de')).toEqual([
    'Geben Sie höchstens 2 Zeichen ein.',
  ]);
});
