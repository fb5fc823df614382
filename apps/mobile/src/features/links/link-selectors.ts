import type { Link } from '@vault/domain';
import { selectLinks } from '../../store/selectors';
import type { RootState } from '../../store/store';

export function selectLink(state: RootState, linkId: string | undefined): Link | undefined {
  return selectLinks(state).find(({ id }) => id === linkId);
}
