import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { useScanDraft } from './use-scan-draft';

/** Leads back to a scan that was kept for later or interrupted by the app's termination. */
export function ScanDraftBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { draft } = useScanDraft();
  if (!draft || draft.pages.length === 0) return null;

  const resumeScan = () => navigation.navigate('Scanner', draft.target);
  return (
    <Banner
      icon="scan-line"
      message={t('scanner.unsavedPages', { count: draft.pages.length })}
      actions={[{ label: t('scanner.resumeScan'), onPress: resumeScan }]}
    />
  );
}
