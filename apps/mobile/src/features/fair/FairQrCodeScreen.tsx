import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { hasFeature, type Link } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureBanner } from '../../errors/FailureBanner';
import { useAction } from '../../errors/use-action';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/store';
import { useTier } from '../../store/use-tier';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme/tokens';
import { selectLink } from '../links/link-selectors';
import { useLinkState } from '../links/use-link-state';
import { useAppLock } from '../lock/AppLockContext';
import { ContactCounter } from './ContactCounter';
import { getFairName } from './fair-name';
import { FairQrCode } from './FairQrCode';

function FairContent({ link }: { link: Link }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const state = useLinkState(link);
  const isFairModeAvailable = hasFeature(useTier(), 'fairMode');

  if (state === 'withdrawn') return <EmptyState icon="ban" title={t('fair.withdrawnTitle')} />;
  if (state === 'expired') {
    return (
      <EmptyState icon="clock" title={t('fair.expiredTitle')} message={t('fair.expiredMessage')}>
        <Button
          label={t('navigation.titles.LinkExpiry')}
          onPress={() => navigation.navigate('LinkExpiry', { linkId: link.id })}
        />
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
  const link = useAppSelector((state) => selectLink(state, route.params.linkId));
  const leaveAction = useAction(async (action: NavigationAction) => {
    if (await confirmOwner()) navigation.dispatch(action);
  });
  // `createFairModeRouter` turns every other way of leaving this screen into a removal.
  usePreventRemove(true, ({ data }) => leaveAction.start(data.action));

  const header = (
    <View style={styles.header}>
      <Text variant="rowTitle" color="accent" isCentered numberOfLines={2} style={styles.fairName}>
        {link && getFairName(link)}
      </Text>
      <IconButton icon="x" label={t('fair.leave')} onPress={() => navigation.goBack()} />
    </View>
  );
  return (
    <Screen hasTopInset header={header} footer={link && <ContactCounter linkId={link.id} />}>
      <FailureBanner failure={leaveAction.failure} />
      {link ? (
        <FairContent link={link} />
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
