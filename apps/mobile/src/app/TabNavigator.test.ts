import { screen } from '@testing-library/react-native';
import { createOwner } from '../../test/api-owner';
import { createSignedInPhone, renderApp } from '../../test/render-app';

it.each([
  ['en-GB', 'Reminders, tab, 4 of 5'],
  ['de-DE', 'Fristen, Tab, 4 von 5'],
])('labels a tab for VoiceOver in %s', async (languageTag, expectedLabel) => {
  const phone = await createSignedInPhone(await createOwner());
  phone.device.setLanguageTags([languageTag]);

  await renderApp(phone);

  expect(await screen.findByTestId('tab-Reminders')).toHaveAccessibleName(expectedLabel);
});
