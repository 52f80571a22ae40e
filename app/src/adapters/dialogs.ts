import { toast } from 'burnt';
import { Alert } from 'react-native';
import type { Dialogs } from '../ports/dialogs';

export const nativeDialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  showAlert: (message) => Alert.alert('', message),
  showToast: (title) => void toast({ title, preset: 'done' }),
};
