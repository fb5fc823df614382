import { Alert } from 'react-native';
import type { Dialogs } from '../dialogs';

export const dialogs: Dialogs = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      const confirmStyle = isDestructive ? 'destructive' : 'default';
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: confirmStyle, onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
