import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { spacing } from '../theme/tokens';
import { FieldError } from './FieldError';

interface FieldLayoutProps {
  ref?: Ref<View>;
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  isHighlighted?: boolean;
  children: ReactNode;
}

/** Places a label above a control, and its error or hint below. */
export function FieldLayout({
  ref,
  label,
  hint,
  error,
  isOptional,
  isHighlighted,
  children,
}: FieldLayoutProps) {
  const { t } = useTranslation();
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {isHighlighted && (
          <Text variant="label" color="accent">
            {t('common.form.notRecognized')}
          </Text>
        )}
        {isOptional && !isHighlighted && (
          <Text variant="secondary" color="textMuted">
            {t('common.form.optional')}
          </Text>
        )}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { maxWidth: '100%' },
});
