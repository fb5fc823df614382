import { screen, waitFor } from '@testing-library/react-native';
import type { CertType } from '@vault/domain';
import { callApi, createOwner, getSnapshot } from '../../../test/api-owner';
import { renderSignedInApp, restartApp } from '../../../test/render-app';
import { enterText, openTab, pressButton } from '../../../test/user-actions';

async function renderCertTypes(savedCertType?: CertType) {
  const owner = await createOwner();
  if (savedCertType) {
    await callApi(owner, 'PUT', `/v1/cert-types/${savedCertType.code}`, savedCertType);
  }
  const phone = await renderSignedInApp(owner);
  await openTab('Reminders');
  await pressButton('Certificate types');
  return { owner, phone };
}

it('names the typical periods in German', async () => {
  const { phone } = await renderCertTypes();

  phone.device.setLanguageTags(['de-DE']);
  await restartApp(phone);
  await openTab('Reminders');
  await pressButton('Zertifikatsarten');

  expect(await screen.findByRole('button', { name: /^ADR-Schein/ })).toHaveTextContent(/60 Monate/);
});

it('edits a typical period', async () => {
  await renderCertTypes();

  await pressButton(/^ADR driver certificate/);
  await enterText('Validity in months', '36');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^ADR/ })).toHaveTextContent(/36 monthsEdited$/);
});

it('resets an edited period', async () => {
  await renderCertTypes({ code: 'adr', name: 'ADR', validityMonths: 36 });

  await pressButton(/^ADR driver certificate/);
  await pressButton('Reset to 60 months');

  expect(await screen.findByRole('button', { name: /^ADR/ })).toHaveTextContent(/60 months$/);
});

it('adds an own type', async () => {
  const { owner } = await renderCertTypes();

  await pressButton('Add your own type');
  await enterText('Name', ' Chainsaw ');
  await enterText('Validity in months', '18');
  await pressButton('Save');

  await waitFor(async () =>
    expect((await getSnapshot(owner)).certTypes.at(-1)).toMatchObject({
      name: 'Chainsaw',
      validityMonths: 18,
    }),
  );
});

it('deletes an own type', async () => {
  await renderCertTypes({ code: 'chainsaw', name: 'Chainsaw', validityMonths: 18 });

  await pressButton(/^Chainsaw/);
  await pressButton('Delete');
  await screen.findByText('Typical periods');

  expect(screen.queryByText('Chainsaw')).not.toBeOnTheScreen();
});

it.each([
  ['0', 'Enter 1 or more.'],
  ['1.5', 'Enter a whole number.'],
])('refuses a period of "%s" months', async (text, expectedMessage) => {
  await renderCertTypes();

  await pressButton(/^ADR driver certificate/);
  await enterText('Validity in months', text);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
