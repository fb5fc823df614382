import type { Link } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../account/AccountContext';
import { ActionButton } from '../../../errors/ActionButton';
import { useAction } from '../../../errors/use-action';
import { QrCode } from '../../../ui/QrCode';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import { Text } from '../../../ui/Text';
import { createPreviewUrl } from '../links-api';

const QR_CODE_SIZE = 164;

export function LinkAddress({ link }: { link: Link }) {
  const { t } = useTranslation();
  const { api, platform } = useAccount();
  const previewAction = useAction(async () =>
    platform.device.openUrl(await createPreviewUrl(api, link.id)),
  );
  return (
    <SheetContent>
      <QrCode value={link.url} label={t('links.qrCode')} size={QR_CODE_SIZE} />
      <Text variant="secondary" color="textMuted" isCentered selectable>
        {link.url}
      </Text>
      <ActionButton
        variant="secondary"
        icon="external-link"
        label={t('links.detail.preview')}
        unreachableTitle={t('common.needsConnection')}
        action={previewAction}
      />
    </SheetContent>
  );
}
