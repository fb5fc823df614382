import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';

interface InputFrameProps {
  isActive: boolean;
  isInvalid?: boolean;
  isHighlighted?: boolean;
  children: ReactNode;
}

/** The outline that text inputs and picker buttons share. */
export function InputFrame({ isActive, isInvalid, isHighlighted, children }: InputFrameProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isHighlighted && styles.highlighted,
        isActive && styles.active,
        isInvalid && styles.invalid,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    // Reserves the width of the active border, so that focusing does not shift the content.
    padding: sizes.border,
    borderWidth: sizes.border,
    borderRadius: radii.control,
    borderStyle: 'solid',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  highlighted: {
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentMuted,
  },
  active: {
    padding: 0,
    borderWidth: 2 * sizes.border,
    borderStyle: 'solid',
    borderColor: colors.accent,
  },
  invalid: { borderColor: colors.danger },
}));
