import { usePreventRemove } from '@react-navigation/native';
import { hasFeature, type Link } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureBanner } from '../../errors/FailureBanner';
import { useAction } from '../../errors/use-action';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/store';
import { useTier } from '../../store/use-tier';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme/tokens';
import { selectLink } from '../links/link-selectors';
import { useLinkState } from '../links/use-link-state';
import { useAppLock } from '../lock/AppLockContext';
import { ContactCounter } from './ContactCounter';
import { getFairName } from './fair-name';
import { FairQrCode } from './FairQrCode';

function FairContent({ link, onExtend }: { link: Link; onExtend: () => void }) {
  const { t } = useTranslation();
  const state = useLinkState(link);
  const isFairModeAvailable = hasFeature(useTier(), 'fairMode');

  if (state === 'withdrawn') {
    return (
      <EmptyState
        icon="ban"
        title={t('fair.withdrawnTitle')}
        message={t('fair.withdrawnMessage')}
      />
    );
  }
  if (state === 'expired') {
    return (
      <EmptyState icon="clock" title={t('fair.expiredTitle')} message={t('fair.expiredMessage')}>
        <Button label={t('navigation.titles.LinkExpiry')} onPress={onExtend} />
      </EmptyState>
    );
  }
  if (isFairModeAvailable) return <FairQrCode link={link} />;
  return (
    <EmptyState icon="qr-code" title={t('links.suspended')} message={t('fair.suspendedMessage')} />
  );
}

export function FairQrCodeScreen({ navigation, route }: ScreenProps<'FairQrCode'>) {
  const { t } = useTranslation();
  const { confirmOwner } = useAppLock();
  const { linkId } = route.params;
  const link = useAppSelector((state) => selectLink(state, linkId));
  // Every way out of this screen goes through `leaveAction`, because a stranger can hold the phone.
  const leaveAction = useAction(async (leaveScreen: () => void) => {
    if (await confirmOwner()) leaveScreen();
  });
  usePreventRemove(true, ({ data }) => leaveAction.start(() => navigation.dispatch(data.action)));

  function openScreen(name: 'Contacts' | 'LinkExpiry'): void {
    leaveAction.start(() => navigation.navigate(name, { linkId }));
  }

  const header = (
    <View style={styles.header}>
      <Text
        variant="rowTitle"
        color="accent"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.fairName}
      >
        {link && getFairName(link)}
      </Text>
      <IconButton icon="x" label={t('fair.leave')} onPress={() => navigation.goBack()} />
    </View>
  );
  const footer = link && <ContactCounter link={link} onPress={() => openScreen('Contacts')} />;
  return (
    <Screen hasTopInset header={header} footer={footer}>
      <FailureBanner failure={leaveAction.failure} />
      {link ? (
        <FairContent link={link} onExtend={() => openScreen('LinkExpiry')} />
      ) : (
        <EmptyState icon="search" title={t('errors.not_found')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  fairName: { flex: 1, marginLeft: sizes.touchTarget },
});
