import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConcealableView } from '../ConcealableView';
import { ConcealmentContext } from '../ConcealmentContext';
import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';
import { createStyles } from '../theme/create-styles';
import { ScrollArea } from './ScrollArea';
import { useBottomInset } from './use-bottom-inset';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Keeps the height constant, for content that a search filters. */
  isFullHeight?: boolean;
  /** `false` gives the children the whole area without margins, for a list. */
  isScrollable?: boolean;
  /** Fixed between the title and the content. */
  header?: ReactNode;
  /** Fixed below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  isFullHeight,
  isScrollable = true,
  header,
  footer,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const isConcealed = use(ConcealmentContext);
  // A Modal that opened while the content is concealed would cover the lock screen.
  const [isPresented, setIsPresented] = useState(false);
  if (!isConcealed && isPresented !== isVisible) setIsPresented(isVisible);

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ConcealableView>
        <View style={[styles.backdrop, { paddingTop: top }]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          <View
            onAccessibilityEscape={onClose}
            style={[styles.panel, isFullHeight && styles.fullHeight, { paddingBottom }]}
          >
            <View style={styles.titleBar}>
              <Text variant="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="x" color="textMuted" label={t('common.close')} onPress={onClose} />
            </View>
            {header ? <View style={styles.bar}>{header}</View> : null}
            {isScrollable ? <ScrollArea>{children}</ScrollArea> : children}
            {footer ? <View style={styles.bar}>{footer}</View> : null}
          </View>
        </View>
      </ConcealableView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    marginTop: spacing.xl,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  fullHeight: { flexGrow: 1 },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  bar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
