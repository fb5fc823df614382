import { canAddLink, getLinkState, type Link } from '@vault/domain';
import type { RootState } from '../../store/store';
import { selectUnwithdrawnLinks } from '../links/link-selectors';

/** The expired link whose withdrawal would allow a new one on the free tier. */
export function selectReplaceableLink(state: RootState, now: Date): Link | undefined {
  const links = selectUnwithdrawnLinks(state);
  if (!canAddLink('free', links.length - 1)) return undefined;
  return links.find((link) => getLinkState(link, now) === 'expired');
}
