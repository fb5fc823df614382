import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** The placeholder, and the name that screen readers announce. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
}

export function SearchField({ label, value, onChange, onFocusChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      onFocus={() => onFocusChange?.(true)}
      onBlur={() => onFocusChange?.(false)}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="x"
            color="textMuted"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
});
