import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { useAnnouncement } from '../../ui/use-announcement';

export function SuccessScreen({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useAnnouncement(title);
  return (
    <Screen footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <EmptyState icon="circle-check" title={title} message={message} />
    </Screen>
  );
}
