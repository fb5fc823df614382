import type { Link } from '@vault/domain';
import { useMemo } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { selectLinks } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { findPendingRemovals, type PendingRemoval } from './pending-removals';

export function usePendingRemovals(): PendingRemoval[] {
  const { clock } = usePlatform();
  const snapshot = useAppSelector(({ data }) => data.server?.snapshot);
  const outbox = useAppSelector(({ data }) => data.outbox);
  return useMemo(
    () => (snapshot ? findPendingRemovals(snapshot, outbox, clock.getNow()) : []),
    [clock, outbox, snapshot],
  );
}

export function usePendingRemoval(documentId: string): PendingRemoval | undefined {
  return usePendingRemovals().find(({ document }) => document.id === documentId);
}

/** Includes expired links, because extending one revives it. */
export function findSharedLinks(links: Link[], documentId: string): Link[] {
  return links.filter(
    (link) => link.state !== 'withdrawn' && link.documentIds.includes(documentId),
  );
}

export function useSharedLinks(documentId: string): Link[] {
  const pendingRemoval = usePendingRemoval(documentId);
  const links = useAppSelector(selectLinks);
  return pendingRemoval?.links ?? findSharedLinks(links, documentId);
}
