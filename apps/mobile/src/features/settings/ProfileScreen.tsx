import { hasFeature } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { selectProfile } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { ListRow } from '../../ui/rows/ListRow';
import { ScrollArea } from '../../ui/screen/ScrollArea';
import { TabScreen } from '../../ui/screen/TabScreen';
import { Sheet } from '../../ui/sheet/Sheet';
import { Text } from '../../ui/Text';
import { LegalPageRow } from '../plans/LegalPageRow';
import { TierNotice } from '../plans/TierNotice';
import { SyncBanner } from '../sync-status/SyncBanner';
import { AccountSheets } from './AccountSheets';
import { PlanSheet } from './PlanSheet';
import { ProfileSheet } from './ProfileSheet';
import { ProfileSwitchRow } from './ProfileSwitchRow';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tier } = useAppSelector(selectProfile);

  return (
    <TabScreen title={t('navigation.titles.Profile')} isScrollable={false}>
      <SyncBanner />
      <ScrollArea>
        <TierNotice />
        <ProfileSheet />
        <PlanSheet />
        <Sheet title={t('settings.visibilityDefaults')}>
          <ProfileSwitchRow field="hideAgeByDefault" icon="eye-off" />
          <ProfileSwitchRow field="hideGenderByDefault" icon="eye-off" />
        </Sheet>
        <Sheet title={t('navigation.titles.Reminders')}>
          <ProfileSwitchRow
            field="sendReminderEmails"
            icon="mail"
            subtitle={t(
              hasFeature(tier, 'reminders')
                ? 'settings.reminderEmailsHint'
                : 'settings.reminderEmailsNeedPro',
            )}
          />
          <ListRow
            icon="award"
            title={t('navigation.titles.CertTypes')}
            hasChevron
            onPress={() => navigation.navigate('CertTypes')}
          />
        </Sheet>
        <AccountSheets />
        <Sheet title={t('settings.legal')}>
          <LegalPageRow page="imprint" />
          <LegalPageRow page="privacy" />
          <LegalPageRow page="terms" />
        </Sheet>
        <Text variant="secondary" color="textMuted" isCentered>
          {t('auth.privacyPromise')}
        </Text>
      </ScrollArea>
    </TabScreen>
  );
}
