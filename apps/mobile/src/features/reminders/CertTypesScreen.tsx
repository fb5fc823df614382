import { isDefaultCertType, type CertType } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { selectCertTypes } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/controls/Button';
import { ListRow } from '../../ui/rows/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { SheetSectionList } from '../../ui/sheet/SheetSectionList';
import { Text } from '../../ui/Text';
import { hasEditedPeriod } from './typical-period';

export function CertTypesScreen({ navigation }: ScreenProps<'CertTypes'>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const collator = new Intl.Collator(locale);
  const certTypes = [...useAppSelector((state) => selectCertTypes(state, locale))].sort(
    (left, right) => collator.compare(left.name, right.name),
  );
  const sections = [
    {
      title: t('reminders.certTypes.own'),
      data: certTypes.filter(({ code }) => !isDefaultCertType(code)),
    },
    {
      title: t('reminders.certTypes.typical'),
      data: certTypes.filter(({ code }) => isDefaultCertType(code)),
    },
  ];

  const footer = (
    <Button
      icon="plus"
      label={t('reminders.certTypes.add')}
      onPress={() => navigation.navigate('CertTypeForm', {})}
    />
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <SheetSectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={({ code }) => code}
        renderRow={(certType) => <CertTypeRow certType={certType} />}
        ListHeaderComponent={
          <Text variant="secondary" color="textMuted">
            {t('reminders.certTypes.introduction')}
          </Text>
        }
      />
    </Screen>
  );
}

function CertTypeRow({ certType }: { certType: CertType }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={certType.name}
      subtitle={t('reminders.certTypes.months', { count: certType.validityMonths })}
      hasChevron
      onPress={() => navigation.navigate('CertTypeForm', { code: certType.code })}
    >
      {hasEditedPeriod(certType) && <Badge tone="accent" label={t('reminders.certTypes.edited')} />}
    </ListRow>
  );
}
