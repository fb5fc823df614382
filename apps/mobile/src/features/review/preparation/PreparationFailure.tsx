import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/screen/Screen';

/** Replaces Document Review when its file cannot be used. */
export function PreparationFailure({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen footer={<Button label={t('common.close')} onPress={() => navigation.goBack()} />}>
      <EmptyState icon="circle-alert" title={t('review.preparationFailed')} message={message} />
    </Screen>
  );
}
