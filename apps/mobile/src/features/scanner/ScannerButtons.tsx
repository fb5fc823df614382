import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { spacing } from '../../ui/theme/tokens';
import type { Scanner } from './use-scanner';

/** The three sources of a document: the photo library, a PDF and the camera. */
export function ScannerButtons({ scanner }: { scanner: Scanner }) {
  const { t } = useTranslation();
  const settingsAction = useAction(usePlatform().device.openSettings);
  const { captureAction, importAction, permission } = scanner;
  const hasPages = scanner.pages.length > 0;
  const isDisabled =
    captureAction.isRunning || importAction.isRunning || scanner.failedPages !== null;
  const cameraVariant = hasPages ? 'secondary' : 'primary';

  return (
    <View style={styles.buttons}>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="image"
          label={t('scanner.choosePhotos')}
          isDisabled={isDisabled}
          onPress={() => captureAction.start('photoLibrary')}
        />
        <Button
          variant="secondary"
          icon="file-up"
          label={t('scanner.importPdf')}
          isDisabled={isDisabled}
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
          isDisabled={isDisabled || permission === 'pending'}
          onPress={() => captureAction.start('camera')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
