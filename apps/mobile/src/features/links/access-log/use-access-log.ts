import type { AccessEventPage } from '@vault/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '../../../account/AccountContext';
import { useAction } from '../../../errors/use-action';
import { useAppSelector } from '../../../store/store';
import { selectIsConnected } from '../../../store/sync-selectors';
import { fetchAccessEventPage } from '../links-api';

/** `log` holds the events of all loaded pages, and is `null` until the first one arrives. */
export function useAccessLog(linkId: string) {
  const { api } = useAccount();
  const isConnected = useAppSelector(selectIsConnected);
  const [log, setLog] = useState<AccessEventPage | null>(null);

  const reloadAction = useAction(async () => setLog(await fetchAccessEventPage(api, linkId, null)));
  const nextPageAction = useAction(async () => {
    if (!log?.nextCursor) return;
    const page = await fetchAccessEventPage(api, linkId, log.nextCursor);
    // After a reload during the request, `page` no longer continues the log.
    setLog((latest) =>
      latest === log ? { ...page, items: [...log.items, ...page.items] } : latest,
    );
  });

  const loadFirstPage = useEffectEvent(() => {
    if (!log) reloadAction.start();
  });
  useEffect(() => loadFirstPage(), [isConnected]);

  return { log, reloadAction, nextPageAction };
}
