import { TIER_LIMITS } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { selectDocuments } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { useTier } from '../../store/use-tier';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { TabScreen } from '../../ui/screen/TabScreen';
import { useIsKeyboardOpen } from '../../ui/screen/use-bottom-inset';
import { SyncBanner } from '../sync-status/SyncBanner';
import { DocumentList } from './DocumentList';

/** Above this scale, the button's label leaves no room for the screen's title. */
const MAX_LABEL_FONT_SCALE = 1.2;

function ApplicationPdfButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const buttonProps = {
    label: t('navigation.titles.ApplicationPdf'),
    onPress: () => navigation.navigate('ApplicationPdf'),
  };
  if (fontScale > MAX_LABEL_FONT_SCALE) return <IconButton icon="files" {...buttonProps} />;
  return <Button variant="plain" {...buttonProps} />;
}

export function VaultScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tier = useTier();
  const isKeyboardOpen = useIsKeyboardOpen();
  const documentCount = useAppSelector((state) => selectDocuments(state).length);
  const counter =
    tier === 'free'
      ? t('vault.quota', { documentCount, maxDocumentCount: TIER_LIMITS.free.maxDocumentCount })
      : t('timeline.documentCount', { count: documentCount });

  return (
    <TabScreen
      title={t('navigation.titles.Vault')}
      subtitle={counter}
      isScrollable={false}
      actions={documentCount > 0 && <ApplicationPdfButton />}
      footer={
        // Above the keyboard, the button would cover the search results of a small screen.
        !isKeyboardOpen && (
          <Button
            icon="scan-line"
            label={t('timeline.scanDocument')}
            onPress={() => navigation.navigate('Scanner', {})}
          />
        )
      }
    >
      <SyncBanner />
      <DocumentList isVaultEmpty={documentCount === 0} />
    </TabScreen>
  );
}
