import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../../errors/FailureBanner';
import { useAction } from '../../../errors/use-action';
import { usePlatform } from '../../../platform/PlatformContext';
import { Button } from '../../../ui/controls/Button';
import { ButtonRow } from '../../../ui/controls/ButtonRow';
import { useCopyText } from './use-copy-text';

export function ShareButtons({ url }: { url: string }) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const { isCopied, copyText } = useCopyText(url);
  const shareAction = useAction(() => sharing.shareUrl(url));
  return (
    <>
      <FailureBanner failure={shareAction.failure} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={isCopied ? 'check' : 'copy'}
          label={t(isCopied ? 'common.copied' : 'common.copy')}
          onPress={copyText}
        />
        <Button icon="share" label={t('common.share')} onPress={shareAction.start} />
      </ButtonRow>
    </>
  );
}
