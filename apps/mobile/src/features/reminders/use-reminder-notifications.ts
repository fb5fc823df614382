import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { useFormatters } from '../../i18n/use-formatters';
import { useAppNavigation } from '../../navigation/routes';
import { useIsFairQrCodeShown } from '../fair/use-is-fair-qr-code-shown';
import { startNotificationReconciler } from './reconcile-notifications';

/** Maintains the account's local notifications, and opens the document of a pressed one. */
export function useReminderNotifications(): void {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const account = useAccount();
  const navigation = useAppNavigation();
  const isFairQrCodeShown = useIsFairQrCodeShown();

  useEffect(
    () =>
      startNotificationReconciler(account, ({ documentId, title, validUntil }) => {
        const date = formatDate(validUntil);
        return {
          id: documentId,
          documentId,
          title: t('reminders.notification.title'),
          body:
            title === null
              ? t('reminders.notification.privateBody', { date })
              : t('reminders.notification.body', { title, date }),
          channelName: t('reminders.notification.channelName'),
        };
      }),
    [account, formatDate, t],
  );

  useEffect(() => {
    // The platform holds a press until there is a listener again.
    if (isFairQrCodeShown) return;
    return account.platform.notifications.onNotificationPress((documentId) =>
      navigation.push('DocumentDetail', { documentId }),
    );
  }, [isFairQrCodeShown, account, navigation]);
}
