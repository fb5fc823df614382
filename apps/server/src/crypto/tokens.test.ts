import { expect, it } from 'vitest';
import { generateToken } from './tokens';

it('generates distinct tokens of 32 URL-safe characters', () => {
  const tokens = Array.from({ length: 1000 }, generateToken);

  expect(new Set(tokens.filter((token) => /^[\w-]{32}$/.test(token))).size).toBe(1000);
});
