import type { Link } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { WrapRow } from '../../ui/WrapRow';
import { useLinkState } from './use-link-state';

const STATE_BADGE_PROPS = {
  active: { tone: 'accent', icon: 'circle-check' },
  expired: { tone: 'danger', icon: 'clock' },
  withdrawn: { tone: 'neutral', icon: 'ban' },
} as const;

export function LinkBadges({ link }: { link: Link }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const state = useLinkState(link);
  return (
    <WrapRow>
      <Badge {...STATE_BADGE_PROPS[state]} label={t(`links.states.${state}`)} />
      {link.isFair && <Badge icon="qr-code" label={t('links.fair')} />}
      {state !== 'withdrawn' && link.hasPin && <Badge icon="key-round" label={t('links.pin')} />}
      {state !== 'withdrawn' && (
        <Text variant="secondary" color="textMuted" isTabular>
          {t(`links.lastDay.${state}`, { date: formatDate(link.lastDay) })}
        </Text>
      )}
    </WrapRow>
  );
}
