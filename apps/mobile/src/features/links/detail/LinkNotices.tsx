import type { Link, LinkState } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { useTier } from '../../../store/use-tier';
import { Banner } from '../../../ui/Banner';
import { listSuspendedOptions } from '../suspended-options';
import { useCopyText } from './use-copy-text';

function NewPinNotice({ pin }: { pin: string }) {
  const { t } = useTranslation();
  const { isCopied, copyText } = useCopyText(pin);
  const label = t(isCopied ? 'common.copied' : 'links.detail.copyPin');
  return (
    <Banner
      icon="key-round"
      title={t('links.detail.newPinTitle', { pin })}
      message={t('links.detail.newPinMessage')}
      actions={[{ label, onPress: copyText }]}
    />
  );
}

function DowngradeNotice({ link }: { link: Link }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const optionNames = listSuspendedOptions(link, useTier());
  if (optionNames.length === 0) return null;

  const options = optionNames.map((name) => t(`links.options.${name}`)).join(', ');
  return (
    <Banner
      title={t('links.suspended')}
      message={link.hasPin ? t('links.detail.suspendedWithPin', { options }) : options}
      actions={[
        { label: t('links.detail.seePlans'), onPress: () => navigation.navigate('Plans', {}) },
      ]}
    />
  );
}

interface LinkNoticesProps {
  link: Link;
  state: LinkState;
  newPin: string | null | undefined;
}

export function LinkNotices({ link, state, newPin }: LinkNoticesProps) {
  const { t } = useTranslation();
  if (state === 'withdrawn') {
    return <Banner icon="ban" message={t('links.detail.withdrawnNotice')} />;
  }
  return (
    <>
      {state === 'expired' && (
        <Banner tone="danger" icon="clock" message={t('links.detail.expiredNotice')} />
      )}
      {newPin && link.hasPin ? <NewPinNotice pin={newPin} /> : null}
      <DowngradeNotice link={link} />
    </>
  );
}
