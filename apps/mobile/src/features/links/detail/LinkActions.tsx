import type { Link, LinkState } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../account/AccountContext';
import { useAction } from '../../../errors/use-action';
import { useAppNavigation } from '../../../navigation/routes';
import { ListRow } from '../../../ui/rows/ListRow';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import { withdrawLink } from '../links-api';
import { OnlineActionButton } from '../OnlineActionButton';
import { PaidFeatureRow } from '../PaidFeatureRow';
import { StatusNote } from '../StatusNote';
import { useOpenNewLink } from '../use-open-new-link';
import { useWithdrawConfirmation } from '../use-withdraw-confirmation';

function WithdrawButton({ link, state }: { link: Link; state: LinkState }) {
  const { t } = useTranslation();
  const account = useAccount();
  const confirmWithdrawal = useWithdrawConfirmation();
  const withdrawAction = useAction(async () => {
    if (await confirmWithdrawal(link)) await withdrawLink(account, link.id);
  });
  return (
    <SheetContent>
      {withdrawAction.failure && state === 'active' && (
        <StatusNote
          icon="triangle-alert"
          color="danger"
          message={t('links.detail.withdrawFailed')}
        />
      )}
      <OnlineActionButton
        variant="destructive"
        icon="ban"
        label={t('links.detail.withdraw')}
        action={withdrawAction}
      />
    </SheetContent>
  );
}

export function LinkActions({ link, state }: { link: Link; state: LinkState }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openNewLink = useOpenNewLink();
  const params = { linkId: link.id };
  return (
    <Sheet>
      <PaidFeatureRow
        feature="accessLog"
        icon="history"
        title={t('navigation.titles.AccessLog')}
        onPress={() => navigation.navigate('AccessLog', params)}
      />
      {link.isFair && state === 'active' && (
        <PaidFeatureRow
          feature="fairMode"
          icon="qr-code"
          title={t('fair.showQrCode')}
          onPress={() => navigation.navigate('FairQrCode', params)}
        />
      )}
      {link.isFair && (
        <PaidFeatureRow
          feature="fairMode"
          icon="users"
          title={t('navigation.titles.Contacts')}
          onPress={() => navigation.navigate('Contacts', params)}
        />
      )}
      {state !== 'withdrawn' && (
        <ListRow
          icon="pencil"
          title={t('common.edit')}
          hasChevron
          onPress={() => navigation.navigate('LinkEditor', params)}
        />
      )}
      {state === 'active' && (
        <ListRow
          icon="calendar-clock"
          title={t('navigation.titles.LinkExpiry')}
          hasChevron
          onPress={() => navigation.navigate('LinkExpiry', params)}
        />
      )}
      <ListRow
        icon="copy-plus"
        title={t('links.detail.duplicate')}
        hasChevron
        onPress={() => openNewLink({ sourceLinkId: link.id })}
      />
      {state !== 'withdrawn' && <WithdrawButton link={link} state={state} />}
    </Sheet>
  );
}
