import { screen, waitFor } from '@testing-library/react-native';
import {
  createDocument,
  createLink,
  createOwner,
  createPosition,
  getSnapshot,
  type Owner,
} from '../../../../test/api-owner';
import type { FakePlatform } from '../../../../test/fakes/fake-platform';
import { renderSignedInApp, restartApp } from '../../../../test/render-app';
import {
  createRecognizedPage,
  FIRST_AID_PAGE,
  PAYSLIP_PAGE,
} from '../../../../test/scanner/recognized-pages';
import {
  sharePdf,
  waitForRecognition,
  waitForUpload,
} from '../../../../test/scanner/scanner-actions';
import {
  enterText,
  leaveScreen,
  openTab,
  pressButton,
  pressControl,
  selectMonth,
  selectOption,
} from '../../../../test/user-actions';

let owner: Owner;
let positionId: string;
let phone: FakePlatform;

beforeEach(async () => {
  owner = await createOwner();
  positionId = (await createPosition(owner, { title: 'Technician', startMonth: '2023-01' })).id;
  await createLink(owner, { label: 'Wind farm', positionIds: [positionId] });
  phone = await renderSignedInApp(owner);
});

async function saveAndCountSharedDocuments(): Promise<number> {
  await pressButton('Save');
  await waitForUpload(owner);
  return (await getSnapshot(owner)).links.flatMap(({ documentIds }) => documentIds).length;
}

describe('recognition', () => {
  it('fills in every field, the position and the computed validity', async () => {
    await sharePdf(phone, FIRST_AID_PAGE);
    await waitForRecognition();

    await pressButton('Save');

    expect(await waitForUpload(owner)).toMatchObject({
      title: 'Teilnahmebescheinigung Erste Hilfe',
      issuer: 'Sanitätsschule Weserland gGmbH',
      issueDate: '2024-04-12',
      certType: 'first_aid',
      validUntil: '2026-04-12',
      category: 'certificate',
      isPrivate: false,
      positionId,
    });
  });

  it('shows its progress', async () => {
    phone.textRecognizer.holdResults();

    await sharePdf(phone, FIRST_AID_PAGE);

    expect(screen.getByRole('progressbar', { name: 'Reading the text…' })).toBeOnTheScreen();
  });

  it('keeps what was typed before its result arrived', async () => {
    const releaseResults = phone.textRecognizer.holdResults();
    await sharePdf(phone, FIRST_AID_PAGE);

    await enterText('Issuer', 'Red Cross');
    releaseResults();
    await waitForRecognition();

    expect(screen.getByLabelText('Issuer')).toHaveDisplayValue('Red Cross');
    expect(screen.getByLabelText('Issue date')).toHaveDisplayValue('12 Apr 2024');
  });

  it('shows the validity beside the preview', async () => {
    phone.clock.setNow('2025-01-07T12:00:00+01:00');

    await sharePdf(phone, FIRST_AID_PAGE);
    await waitForRecognition();

    expect(screen.getByRole('button', { name: 'View pages' })).toHaveTextContent(
      /Valid until 12 Apr 2026/,
    );
  });

  it('offers another printed date as a one-tap choice', async () => {
    await sharePdf(phone, FIRST_AID_PAGE);

    await pressButton('9 Apr 2024');

    expect(screen.getByLabelText('Issue date')).toHaveDisplayValue('9 Apr 2024');
    expect(screen.getByLabelText('Valid until')).toHaveDisplayValue('9 Apr 2026');
  });

  it('makes the saved document searchable without reading it again', async () => {
    await sharePdf(phone, FIRST_AID_PAGE);
    await waitForRecognition();
    await pressButton('Save');
    await leaveScreen('Replace');
    await openTab('Vault');
    await enterText('Search titles and text', 'welding');
    await screen.findByText('No matching documents');

    await enterText('Search titles and text', 'lehrgang');

    expect(await screen.findByText('Teilnahmebescheinigung Erste Hilfe')).toBeOnTheScreen();
  });

  it('highlights the empty fields after a failure', async () => {
    await sharePdf(phone, new Error('The model is missing'));
    await waitForRecognition();

    expect(screen.getAllByText('Not recognised')).toHaveLength(7);
  });

  it('allows saving after a failure', async () => {
    await sharePdf(phone, new Error('The model is missing'));
    await waitForRecognition();

    await pressButton('Save');

    expect(await waitForUpload(owner)).toMatchObject({
      title: 'Shared file',
      issuer: null,
      category: 'other',
    });
  });
});

it('suggests a position that is added during the review', async () => {
  await sharePdf(phone, createRecognizedPage('Gesellenbrief', 'Ausgestellt am 30.01.2015'));
  await waitForRecognition();

  await pressButton('Add position');
  await enterText('Title', 'Apprentice');
  await selectMonth('Start month', '2011', 'Aug');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Position' })).toHaveTextContent('Apprentice');
});

it('offers the app lock after saving a private document', async () => {
  await sharePdf(phone, PAYSLIP_PAGE);
  await waitForRecognition();

  await pressButton('Save');

  await waitFor(() =>
    expect(phone.dialogs.confirmations).toMatchObject([
      { title: 'Protect your private documents?' },
    ]),
  );
});

describe('at the free limit', () => {
  beforeEach(async () => {
    for (const title of ['First', 'Second', 'Third']) await createDocument(owner, { title });
    await restartApp(phone);
    await openTab('Vault');
    await screen.findByText('3/3 documents');
    await sharePdf(phone, FIRST_AID_PAGE);
    await enterText('Title', 'Fourth');
    await pressButton('Save');
  });

  it('saves the form after a purchase, without another tap', async () => {
    await pressButton(/^Get Pro/);

    expect(await waitForUpload(owner, 4)).toMatchObject({ title: 'Fourth' });
  });

  it('returns to the form without a purchase', async () => {
    await leaveScreen('Choose a plan');

    await screen.findByRole('button', { name: 'Save', disabled: false });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fourth');
  });
});

describe('input', () => {
  it.each([
    ['Issue date', '31.02.2024', 'Enter a date such as 31/03/2024.'],
    ['Valid until', '11.04.2024', 'This date cannot be before the issue date.'],
  ])('refuses %s %s and keeps the text', async (label, text, expectedMessage) => {
    await sharePdf(phone, FIRST_AID_PAGE);
    await waitForRecognition();

    await enterText(label, text);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('saves no validity for "Does not expire"', async () => {
    await sharePdf(phone, FIRST_AID_PAGE);
    await waitForRecognition();

    await pressControl('switch', /Does not expire/);
    await pressButton('Save');

    expect(await waitForUpload(owner)).toMatchObject({ certType: 'first_aid', validUntil: null });
  });

  it('is kept when the user declines to discard it', async () => {
    await sharePdf(phone, FIRST_AID_PAGE);
    await enterText('Title', 'My course');
    phone.dialogs.queueAnswer(false);

    await leaveScreen('Save');

    expect(phone.dialogs.confirmations).toMatchObject([{ title: 'Discard your changes?' }]);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My course');
  });
});

describe('"Will appear in"', () => {
  it('shares a recognised certificate through the live link of its position', async () => {
    await sharePdf(phone, FIRST_AID_PAGE);

    expect(await screen.findByRole('switch', { name: /Wind farm/ })).toBeChecked();
    expect(await saveAndCountSharedDocuments()).toBe(1);
  });

  it('leaves out a link that is switched off', async () => {
    await sharePdf(phone, FIRST_AID_PAGE);

    await pressControl('switch', /Wind farm/);

    expect(await saveAndCountSharedDocuments()).toBe(0);
  });

  it('does not share a pay slip that is saved before it is read', async () => {
    phone.textRecognizer.holdResults();
    await sharePdf(phone, PAYSLIP_PAGE);

    await selectOption('Position', /Technician/);

    expect(screen.getByRole('switch', { name: /Wind farm/ })).not.toBeChecked();
    expect(await saveAndCountSharedDocuments()).toBe(0);
  });

  it('switches on once a category is chosen', async () => {
    await sharePdf(phone, new Error('The model is missing'));
    await selectOption('Position', /Technician/);

    await selectOption('Category', 'Reference');

    expect(screen.getByRole('switch', { name: /Wind farm/ })).toBeChecked();
  });

  it('is not offered for a recognised pay slip, which is private', async () => {
    await sharePdf(phone, PAYSLIP_PAGE);
    await waitForRecognition();

    await selectOption('Position', /Technician/);

    expect(screen.getByRole('switch', { name: /^Private/ })).toBeChecked();
    expect(screen.queryByText('Will appear in')).toBeNull();
  });
});
