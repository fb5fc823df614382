import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { createStyles } from './theme/create-styles';

interface TabBarIconProps {
  name: IconName;
  isFocused: boolean;
}

export function TabBarIcon({ name, isFocused }: TabBarIconProps) {
  const styles = useStyles();
  return (
    <View style={[styles.container, isFocused && styles.focused]}>
      <Icon name={name} color={isFocused ? 'accent' : 'textMuted'} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  container: {
    width: sizes.touchTarget,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  focused: { backgroundColor: colors.accentMuted },
}));
