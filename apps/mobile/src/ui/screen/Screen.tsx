import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/create-styles';
import { ScrollArea } from './ScrollArea';
import { useBottomInset } from './use-bottom-inset';

export interface ScreenProps {
  /** `false` gives the children the whole area without margins, for a list or a PDF view. */
  isScrollable?: boolean;
  /** Set on a screen without a navigation header, to keep it clear of the status bar. */
  hasTopInset?: boolean;
  /** Fixed above the content. */
  header?: ReactNode;
  /** The main action, fixed to the bottom and kept above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  isScrollable = true,
  hasTopInset,
  header,
  footer,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const tabBarHeight = use(TabBarLayoutContext)?.height ?? 0;
  const paddingBottom = Math.max(useBottomInset() - tabBarHeight, 0);
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: hasTopInset ? top : 0, paddingLeft: left, paddingRight: right },
      ]}
    >
      {header}
      <View style={styles.content}>
        {isScrollable ? <ScrollArea>{children}</ScrollArea> : children}
      </View>
      {footer ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
          scrollsToTop={false}
          style={styles.footer}
          contentContainerStyle={styles.footerContent}
        >
          {footer}
        </ScrollView>
      ) : null}
      <View style={[Boolean(footer) && styles.footerInset, { paddingBottom }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, minHeight: sizes.row },
  // With large text a footer can exceed the screen. It then shrinks and scrolls.
  footer: {
    flexGrow: 0,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footerInset: { backgroundColor: colors.surface },
}));
