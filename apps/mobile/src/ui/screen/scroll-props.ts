import { Platform, type ScrollViewProps } from 'react-native';
import { spacing } from '../theme/tokens';

/** The margins and keyboard behaviour of a scroll view or list that fills a screen. */
export const scrollProps = {
  keyboardShouldPersistTaps: 'handled',
  // iOS number pads have no key that closes them; Android has the back gesture.
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
  contentContainerStyle: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
} satisfies ScrollViewProps;

/** `scrollProps` plus the spacing of a FlatList's or SectionList's header and footer. */
export const listProps = {
  ...scrollProps,
  ListHeaderComponentStyle: { gap: spacing.sm, marginBottom: spacing.md },
  ListFooterComponentStyle: { gap: spacing.lg, marginTop: spacing.lg },
};
