import { expect, it } from 'vitest';
import { createExportPaths } from './export-paths';

it.each([
  { titles: ['CV', 'CV', 'CV'], expected: ['CV', 'CV (2)', 'CV (3)'] },
  { titles: ['Zeugnis', 'ZEUGNIS'], expected: ['Zeugnis', 'ZEUGNIS (2)'] },
  { titles: ['CV (2)', 'CV', 'CV'], expected: ['CV (2)', 'CV', 'CV (3)'] },
  { titles: ['CV', 'CV', 'CV (2)'], expected: ['CV', 'CV (2)', 'CV (2) (2)'] },
  { titles: ['Teil 1/2', 'Teil 1\\2'], expected: ['Teil 1-2', 'Teil 1-2 (2)'] },
  { titles: ['../../etc', '???'], expected: ['-..-etc', 'document'] },
  {
    titles: [`${'a'.repeat(60)} 2024`, `${'a'.repeat(60)} 2025`],
    expected: ['a'.repeat(60), `${'a'.repeat(60)} (2)`],
  },
])('gives the titles $titles distinct paths', ({ titles, expected }) => {
  const paths = createExportPaths(titles.map((title, index) => ({ id: String(index), title })));

  expect([...paths.values()]).toEqual(expected.map((name) => `documents/${name}.pdf`));
});
