import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../errors/ActionButton';
import { useAction, type Action } from '../../errors/use-action';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { spacing } from '../../ui/theme/tokens';
import type { CameraPermission } from './use-camera-permission';
import type { PageSource } from './use-page-capture';

interface ScannerButtonsProps {
  hasPages: boolean;
  permission: CameraPermission;
  captureAction: Action<[PageSource]>;
  importAction: Action;
}

/** The three sources of a document: the photo library, a PDF and the camera. */
export function ScannerButtons({
  hasPages,
  permission,
  captureAction,
  importAction,
}: ScannerButtonsProps) {
  const { t } = useTranslation();
  const settingsAction = useAction(usePlatform().device.openSettings);
  const isBusy = captureAction.isRunning || importAction.isRunning;
  const cameraVariant = hasPages ? 'secondary' : 'primary';

  return (
    <View style={styles.buttons}>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="image"
          label={t('scanner.choosePhotos')}
          isDisabled={isBusy}
          onPress={() => captureAction.start('photoLibrary')}
        />
        <Button
          variant="secondary"
          icon="file-up"
          label={t('scanner.importPdf')}
          isDisabled={isBusy}
          onPress={importAction.start}
        />
      </ButtonRow>
      {permission === 'denied' ? (
        <ActionButton
          variant={cameraVariant}
          icon="settings"
          label={t(hasPages ? 'scanner.allowCamera' : 'common.openSettings')}
          action={settingsAction}
        />
      ) : (
        <Button
          variant={cameraVariant}
          icon="scan-line"
          label={t(hasPages ? 'scanner.scanMorePages' : 'scanner.scanPages')}
          isDisabled={isBusy || permission === 'pending'}
          onPress={() => captureAction.start('camera')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
