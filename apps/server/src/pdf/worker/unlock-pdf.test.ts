import { expect, it } from 'vitest';
import { createPasswordPdf } from '../../../test/pdf/create-pdf';
import { extractPageTexts } from '../../../test/pdf/read-pdf';
import { createTestPipeline } from '../../../test/pdf/test-pipeline';

const { processor } = createTestPipeline();

it.each(['03051988', 'Grüße 2027'])('decrypts a file with the password %j', async (password) => {
  const unlocked = await processor.unlockPdf(await createPasswordPdf(password), password);

  expect(await extractPageTexts(unlocked)).toEqual(['Protected pay slip']);
});

it.each(['Secret', ''])('rejects the incorrect password %j', async (password) => {
  const original = await createPasswordPdf('secret');

  await expect(processor.unlockPdf(original, password)).rejects.toMatchObject({
    code: 'pdf_password_incorrect',
  });
});

it('ignores the password for a file that opens without one', async () => {
  const unlocked = await processor.unlockPdf(await createPasswordPdf(''), 'unnecessary');

  expect(await extractPageTexts(unlocked)).toEqual(['Protected pay slip']);
});

it('rejects a file that is not a PDF', async () => {
  await expect(processor.unlockPdf(Buffer.from('<html>'), 'secret')).rejects.toMatchObject({
    code: 'invalid_pdf',
  });
});
