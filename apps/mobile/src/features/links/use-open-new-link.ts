import { canAddLink } from '@vault/domain';
import { useAppNavigation, type NewLinkOptions } from '../../navigation/routes';
import { useAppSelector } from '../../store/store';
import { useTier } from '../../store/use-tier';
import { selectUnwithdrawnLinks } from './link-selectors';

/** Returns a function that opens Link Editor, or the plans screen at the tier's link limit. */
export function useOpenNewLink(): (options: NewLinkOptions) => void {
  const navigation = useAppNavigation();
  const tier = useTier();
  const linkCount = useAppSelector((state) => selectUnwithdrawnLinks(state).length);

  return (options) => {
    if (canAddLink(tier, linkCount)) navigation.navigate('LinkEditor', options);
    else navigation.navigate('Plans', { reason: 'linkLimit' });
  };
}
