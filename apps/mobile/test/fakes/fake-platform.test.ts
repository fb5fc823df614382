import { createJpeg, createPdf } from '../fixtures/files';
import { createFakePlatform, type FakePlatform } from './fake-platform';
import { createTesseractTextRecognizer } from './tesseract-text-recognizer';

let platform: FakePlatform;

beforeEach(async () => {
  platform = await createFakePlatform({ apiUrl: 'http://api.invalid' });
});

afterEach(() => platform.dispose());

describe('sqlDriver', () => {
  async function createNotesDatabase() {
    const connection = await platform.sqlDriver.openDatabase('vault', 'key');
    await connection.executeTransaction([
      ['CREATE TABLE notes (text TEXT NOT NULL)', []],
      ['INSERT INTO notes VALUES (?)', ['first']],
    ]);
    return connection;
  }

  it('keeps rows after close and reopen', async () => {
    await (await createNotesDatabase()).close();

    const connection = await platform.sqlDriver.openDatabase('vault', 'key');

    expect(await connection.queryRows('SELECT * FROM notes', [])).toEqual([{ text: 'first' }]);
  });

  it('rejects a wrong key', async () => {
    await createNotesDatabase();

    await expect(platform.sqlDriver.openDatabase('vault', 'other')).rejects.toThrow(
      'not a database',
    );
  });

  it('rolls back a transaction whose last statement fails', async () => {
    const connection = await createNotesDatabase();

    const commit = connection.executeTransaction([
      ['DELETE FROM notes', []],
      ['INSERT INTO notes VALUES (?)', [null]],
    ]);

    await expect(commit).rejects.toThrow('NOT NULL');
    expect(await connection.queryRows('SELECT * FROM notes', [])).toEqual([{ text: 'first' }]);
  });
});

describe('fileSystem', () => {
  it('reads base64 chunks whose concatenation is the file', async () => {
    const bytes = Buffer.alloc(1_000_000, 'abcdefg');

    const chunks = await platform.fileSystem.readBase64Chunks(platform.disk.createFile('a', bytes));

    expect(chunks).toHaveLength(2);
    expect(chunks.join('')).toBe(bytes.toString('base64'));
  });

  it('keeps only an undelivered incoming PDF when it deletes temporary files', async () => {
    platform.disk.createFile('scan.jpg', Buffer.from('scan'));
    platform.pdfSource.receivePdf({ fileName: 'cv.pdf', bytes: Buffer.from('cv') });

    await platform.fileSystem.deleteTemporaryFiles();

    expect(platform.disk.listFiles()).toEqual(['/cache/2/import.pdf']);
  });
});

describe('pdfRenderer', () => {
  it.each([
    [{ pageCount: 31 }, { status: 'readable', pageCount: 31 }],
    [{ ownerPassword: 'secret' }, { status: 'readable', pageCount: 1 }],
    [{ userPassword: 'secret' }, { status: 'passwordRequired' }],
  ])('inspects a PDF with %j', async (options, expected) => {
    const path = platform.disk.createFile('a.pdf', await createPdf(options));

    expect(await platform.pdfRenderer.inspectPdf(path)).toEqual(expected);
  });

  it('reports HTML as invalid', async () => {
    const path = platform.disk.createFile('a.pdf', Buffer.from('<html></html>'));

    expect(await platform.pdfRenderer.inspectPdf(path)).toEqual({ status: 'invalid' });
  });

  it('renders a page whose text is recognisable', async () => {
    const path = platform.disk.createFile('a.pdf', await createPdf({ text: 'Gültig bis 2028' }));

    const image = await platform.pdfRenderer.renderPage(path, 0, 1200);

    expect(await createTesseractTextRecognizer(platform.disk).recognizeText(image)).toMatchObject({
      height: 1200,
      lines: [{ text: 'Gültig bis 2028' }],
    });
  });
});

it('rotates and scales an image', async () => {
  const path = platform.disk.createFile('a.jpg', await createJpeg({ width: 400, height: 200 }));

  const image = await platform.imageEncoder.encodeJpeg(path, {
    maxDimension: 100,
    quality: 70,
    rotationDegrees: 90,
  });

  expect(image).toMatchObject({ width: 50, height: 100 });
});

it('applies the time zone of the device to Date', () => {
  platform.device.setTimeZone('America/New_York');

  expect(new Date('2027-01-07T12:00:00Z').getHours()).toBe(7);
});
