import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { z } from 'zod';
import { useAccount } from '../../../account/AccountContext';
import { readSetting, writeSetting } from '../../../database/settings';
import type { SqlConnection } from '../../../platform/sql';

/**
 * The indexes of the pages that the owner has checked in the editor, by `fileSha256`. They stand in
 * for recognised text and, like it, stay on this phone.
 */
const CHECKED_PAGES_SETTING = {
  name: 'checkedPages',
  schema: z.record(z.string(), z.array(z.int())),
};

export async function addCheckedPages(
  connection: SqlConnection,
  fileSha256: string,
  pageIndexes: number[],
): Promise<void> {
  const checkedPages = await readSetting(connection, CHECKED_PAGES_SETTING);
  const allPageIndexes = new Set([...(checkedPages?.[fileSha256] ?? []), ...pageIndexes]);
  await writeSetting(connection, CHECKED_PAGES_SETTING, {
    ...checkedPages,
    [fileSha256]: [...allPageIndexes],
  });
}

/** Returns a function that lists a file's checked pages. Reloads when the editor above closes. */
export function useCheckedPages(): (fileSha256: string | null) => number[] {
  const { connection } = useAccount();
  const [checkedPages, setCheckedPages] = useState<Record<string, number[]> | null>(null);

  useFocusEffect(
    useCallback(() => {
      readSetting(connection, CHECKED_PAGES_SETTING).then(setCheckedPages, () =>
        setCheckedPages(null),
      );
    }, [connection]),
  );

  return (fileSha256) => (fileSha256 === null ? [] : (checkedPages?.[fileSha256] ?? []));
}
