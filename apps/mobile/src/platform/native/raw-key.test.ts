import { formatRawKey } from './raw-key';

it('formats 64 hexadecimal digits as a BLOB literal', () => {
  expect(formatRawKey('0123456789abcdef'.repeat(4))).toBe(
    "x'0123456789abcdef0123456789abcdef0123456789abcdef0123456789abcdef'",
  );
});

it.each(['', 'a'.repeat(63), 'a'.repeat(65), 'g'.repeat(64)])('rejects the key %j', (key) => {
  expect(() => formatRawKey(key)).toThrow('is not 64 hexadecimal digits');
});
