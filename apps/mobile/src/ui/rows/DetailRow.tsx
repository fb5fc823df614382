import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { Row } from './Row';

interface DetailRowProps {
  label: string;
  value: string;
}

export function DetailRow({ label, value }: DetailRowProps) {
  return (
    <Row accessible>
      <View style={styles.column}>
        <Text variant="secondary" color="textMuted">
          {label}
        </Text>
        <Text selectable isTabular>
          {value}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
