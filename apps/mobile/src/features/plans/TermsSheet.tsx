import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/rows/ListRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { LegalPageRow } from './LegalPageRow';

export function TermsSheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('plans.termsTitle')}>
      <ListRow title={t('plans.renewalTitle')} subtitle={t('plans.renewalTerms')} />
      <ListRow title={t('plans.downgradeTitle')} subtitle={t('plans.downgrade')} />
      <LegalPageRow page="terms" />
      <LegalPageRow page="privacy" />
    </Sheet>
  );
}
