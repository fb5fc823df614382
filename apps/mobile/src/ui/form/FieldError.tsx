import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../use-announcement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <View style={styles.icon}>
        <Icon name="circle-alert" size={16} color="danger" />
      </View>
      <Text variant="secondary" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
