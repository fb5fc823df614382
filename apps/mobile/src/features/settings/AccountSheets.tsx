import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { ActionRow } from '../../errors/ActionRow';
import { useAction } from '../../errors/use-action';
import { useAppNavigation } from '../../navigation/routes';
import { selectProfile } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { ListRow } from '../../ui/rows/ListRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { AppLockRow } from '../lock/AppLockRow';
import { requestOwnCode } from './account-api';
import { ExportRow } from './ExportRow';
import { SignOutOtherPhonesRow, SignOutRow } from './SignOutRows';
import { useExportAction } from './use-export-action';

export function AccountSheets() {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const { email, hasPassword } = useAppSelector(selectProfile);
  const exportAction = useExportAction();
  const passwordAction = useAction(async () => {
    await requestOwnCode(account);
    if (navigation.isFocused()) navigation.navigate('ChangePassword');
  });

  return (
    <>
      <Sheet title={t('settings.security')}>
        <AppLockRow />
        <ListRow
          icon="mail"
          title={t('settings.changeEmail.label')}
          subtitle={email}
          hasChevron
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ActionRow
          icon="key-round"
          title={t(hasPassword ? 'settings.changePassword' : 'settings.setPassword')}
          hasChevron
          action={passwordAction}
        />
        <SignOutOtherPhonesRow />
      </Sheet>
      <Sheet title={t('settings.account')}>
        <ExportRow action={exportAction} />
        <SignOutRow />
        <ListRow
          icon="trash"
          title={t('navigation.titles.DeleteAccount')}
          isDestructive
          isDisabled={exportAction.isRunning}
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Sheet>
    </>
  );
}
