import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { useAppNavigation } from '../../navigation/routes';
import { selectProfile } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { Button } from '../../ui/controls/Button';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';

export function ProfileSheet() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { displayName, headline, birthDate, gender, contactEmail, contactPhone } =
    useAppSelector(selectProfile);
  const birthText = birthDate && t('settings.profile.born', { date: formatDate(birthDate) });
  const details = [[birthText, gender].filter(Boolean).join(' · '), contactEmail, contactPhone]
    .filter(Boolean)
    .join('\n');

  return (
    <Sheet>
      <SheetContent>
        <View style={styles.texts}>
          <Text variant="heading">{displayName ?? t('settings.profile.emptyTitle')}</Text>
          {displayName === null && (
            <Text color="textMuted">{t('settings.profile.emptyMessage')}</Text>
          )}
          {headline !== null && <Text>{headline}</Text>}
          {details !== '' && (
            <Text variant="secondary" color="textMuted">
              {details}
            </Text>
          )}
        </View>
        <Button
          icon="pencil"
          label={t('navigation.titles.ProfileForm')}
          onPress={() => navigation.navigate('ProfileForm')}
        />
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
});
