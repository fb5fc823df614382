import { convertPathToUri, convertUriToPath } from './file-uri';

describe.each([
  ['/cache/scan.jpg', 'file:///cache/scan.jpg'],
  ['/cache/Zeugnis Müller.pdf', 'file:///cache/Zeugnis%20M%C3%BCller.pdf'],
  ['/cache/100% #1?.pdf', 'file:///cache/100%25%20%231%3F.pdf'],
])('%s', (path, uri) => {
  it('is percent-encoded as a URI', () => {
    expect(convertPathToUri(path)).toBe(uri);
  });

  it('is decoded from its URI', () => {
    expect(convertUriToPath(uri)).toBe(path);
  });
});

it('refuses to treat a content URI as a path', () => {
  expect(() => convertUriToPath('content://media/1')).toThrow('is not a file URI');
});
