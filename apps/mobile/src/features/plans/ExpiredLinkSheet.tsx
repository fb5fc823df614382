import type { Link } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { useAction } from '../../errors/use-action';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/controls/Button';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { Text } from '../../ui/Text';
import { withdrawLink } from '../links/links-api';
import { OnlineActionButton } from '../links/OnlineActionButton';
import { useWithdrawConfirmation } from '../links/use-withdraw-confirmation';

export function ExpiredLinkSheet({ link }: { link: Link }) {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const confirmWithdrawal = useWithdrawConfirmation();
  const replaceAction = useAction(async () => {
    if (!(await confirmWithdrawal(link))) return;
    await withdrawLink(account, link.id);
    // Returns to an open Link Editor with its input, or else replaces this screen with a new one.
    if (navigation.isFocused()) navigation.popTo('LinkEditor', {}, { merge: true });
  });

  return (
    <Sheet title={t('plans.expiredLink.title')}>
      <SheetContent>
        <Text>{t('plans.expiredLink.message', { label: link.label })}</Text>
        <Button
          variant="secondary"
          label={t('plans.expiredLink.extend')}
          onPress={() => navigation.replace('LinkExpiry', { linkId: link.id })}
        />
        <OnlineActionButton
          variant="secondary"
          label={t('plans.expiredLink.replace')}
          action={replaceAction}
        />
      </SheetContent>
    </Sheet>
  );
}
