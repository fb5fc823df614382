import { expect, it } from 'vitest';
import { stripJpxMetadata } from './jpx-metadata';

const SIGNATURE_BOX = '\0\0\0\x0cjP  \r\n\x87\n';
const CODE_STREAM = '\xff\x4f\xff\x51 pixels';

it.each([
  {
    name: 'removes a uuid box before the code stream',
    input: `${SIGNATURE_BOX}\0\0\0\x0cuuidExif\0\0\0\0jp2c${CODE_STREAM}`,
    expected: `${SIGNATURE_BOX}\0\0\0\0jp2c${CODE_STREAM}`,
  },
  {
    name: 'removes an XML box after the code stream',
    input: `${SIGNATURE_BOX}\0\0\0\x13jp2c${CODE_STREAM}\0\0\0\x0cxml <a/>`,
    expected: `${SIGNATURE_BOX}\0\0\0\x13jp2c${CODE_STREAM}`,
  },
  { name: 'keeps a bare code stream', input: CODE_STREAM, expected: CODE_STREAM },
])('$name', ({ input, expected }) => {
  expect(stripJpxMetadata(Buffer.from(input, 'latin1')).toString('latin1')).toBe(expected);
});
