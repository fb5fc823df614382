import { useIsFocused } from '@react-navigation/native';
import type { Link } from '@vault/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { selectProfile } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';

const MIN_QR_CODE_SIZE = 200;

/** Fills the available area, and keeps the screen awake. */
export function FairQrCode({ link }: { link: Link }) {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const isFocused = useIsFocused();
  const { displayName, headline } = useAppSelector(selectProfile);
  const [size, setSize] = useState(MIN_QR_CODE_SIZE);

  useEffect(() => {
    if (!isFocused) return;
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device, isFocused]);

  return (
    <>
      {/* Limited in size, so that large text cannot push the code out of view. */}
      <View>
        <Text
          variant="title"
          isCentered
          numberOfLines={2}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {displayName}
        </Text>
        {headline ? (
          <Text color="textMuted" isCentered numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {headline}
          </Text>
        ) : null}
      </View>
      <View
        style={styles.area}
        onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
      >
        <View style={styles.code}>
          <QrCode value={link.url} label={t('links.qrCode')} size={size} />
        </View>
      </View>
      <Text isCentered>{t('fair.scanHint')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_QR_CODE_SIZE },
  // Out of the flow, so that the code's size cannot affect the area that determines it.
  code: { position: 'absolute', inset: 0, justifyContent: 'center' },
});
