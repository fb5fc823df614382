import { createStyles } from '../theme/create-styles';

export const useRowStyles = createStyles(({ colors, sizes, spacing }) => ({
  // The negative margin moves the first row's separator outside the sheet, which clips it.
  separator: { marginTop: -sizes.border, borderTopWidth: sizes.border, borderColor: colors.border },
  row: {
    minHeight: sizes.row + sizes.border,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
