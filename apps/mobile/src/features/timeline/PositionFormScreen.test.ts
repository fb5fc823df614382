import { screen, waitFor } from '@testing-library/react-native';
import { callApi, createOwner, createPosition, getSnapshot } from '../../../test/api-owner';
import { createSignedInPhone, renderApp, renderSignedInApp } from '../../../test/render-app';
import { enterText, pressButton, selectMonth } from '../../../test/user-actions';

const ENGLISH = {
  languageTag: 'en-GB',
  add: 'Add first position',
  title: 'Title',
  startMonth: 'Start month',
  endMonth: 'End month',
  may: 'May',
  save: 'Save',
  required: /^Fill in this field/,
  tooLong: /no more than 120 characters/,
  endBeforeStart: /cannot be before the start month/,
  diskFull: /storage is full/,
};

const GERMAN: typeof ENGLISH = {
  languageTag: 'de-DE',
  add: 'Erste Station hinzufügen',
  title: 'Bezeichnung',
  startMonth: 'Beginn',
  endMonth: 'Ende',
  may: 'Mai',
  save: 'Speichern',
  required: /dieses Feld aus/,
  tooLong: /höchstens 120 Zeichen/,
  endBeforeStart: /nicht vor dem/,
  diskFull: /Speicher .* voll/,
};

describe.each([ENGLISH, GERMAN])('in $languageTag', (texts) => {
  async function fillForm(title: string, endYear: string) {
    const phone = await createSignedInPhone(await createOwner());
    phone.device.setLanguageTags([texts.languageTag]);
    await renderApp(phone);
    await pressButton(texts.add);
    await enterText(texts.title, title);
    await selectMonth(texts.startMonth, '2020', texts.may);
    await selectMonth(texts.endMonth, endYear, texts.may);
    return phone;
  }

  it.each([
    ['a blank title', '   ', '2022', texts.required],
    ['a title of 121 characters', 'x'.repeat(121), '2022', texts.tooLong],
    ['an end before the start', 'Electrician', '2019', texts.endBeforeStart],
  ])(
    'explains %s, keeps the input and saves nothing',
    async (_name, title, endYear, expectedMessage) => {
      const phone = await fillForm(title, endYear);

      await pressButton(texts.save);

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByLabelText(texts.title)).toHaveProp('value', title);
      expect(phone.network.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
    },
  );

  it('names a full disk and keeps the input', async () => {
    const phone = await fillForm('Electrician', '2020');
    phone.disk.setFull(true);

    await pressButton(texts.save);

    expect(await screen.findByText(texts.diskFull)).toBeOnTheScreen();
    expect(screen.getByLabelText(texts.title)).toHaveDisplayValue('Electrician');
  });
});

describe('editing a position', () => {
  async function editTitle() {
    const owner = await createOwner();
    const { id } = await createPosition(owner, { title: 'Electrician' });
    const phone = await renderSignedInApp(owner);
    await pressButton(/Electrician/);
    await pressButton('Edit');
    await enterText('Title', 'Foreman');
    return { owner, phone, path: `/v1/positions/${id}` };
  }

  it('shows the change at once while offline', async () => {
    const { phone } = await editTitle();
    phone.device.setConnected(false);

    await pressButton('Save');

    expect(await screen.findByText('Foreman')).toBeOnTheScreen();
  });

  it('keeps a field that another phone changed meanwhile', async () => {
    const { owner, path } = await editTitle();
    await callApi(owner, 'PATCH', path, { organisation: 'Voltwerk' });

    await pressButton('Save');

    await waitFor(async () =>
      expect((await getSnapshot(owner)).positions).toMatchObject([
        { title: 'Foreman', organisation: 'Voltwerk' },
      ]),
    );
  });

  it('creates the position again when another phone deleted it meanwhile', async () => {
    const { owner, phone, path } = await editTitle();
    await callApi(owner, 'DELETE', path);
    phone.device.setAppState('active');
    await screen.findByText('Add first position', { includeHiddenElements: true });

    await pressButton('Save');

    await waitFor(async () =>
      expect((await getSnapshot(owner)).positions).toMatchObject([{ title: 'Foreman' }]),
    );
  });
});
