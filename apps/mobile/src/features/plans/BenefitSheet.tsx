import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/rows/ListRow';
import { Sheet } from '../../ui/sheet/Sheet';

const BENEFITS = [
  { name: 'unlimited', icon: 'files' },
  { name: 'reminders', icon: 'bell' },
  { name: 'pin', icon: 'key-round' },
  { name: 'watermark', icon: 'file-user' },
  { name: 'accessLog', icon: 'history' },
  { name: 'fairMode', icon: 'qr-code' },
] as const;

export function BenefitSheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('plans.benefitsTitle')}>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`plans.benefits.${name}.title`)}
          subtitle={t(`plans.benefits.${name}.description`)}
        />
      ))}
    </Sheet>
  );
}
