import { toast } from 'burnt';
import { AccessibilityInfo, Alert, Platform } from 'react-native';
import type { Dialogs } from '../ports/dialogs';

// On iOS the toast covers the screen's title, by default for 5 s.
const TOAST_DURATION_SECONDS = 2;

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
  showToast(title) {
    toast({ title, preset: 'done', duration: TOAST_DURATION_SECONDS });
    // TalkBack reads Android's toast by itself.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(title, { queue: true });
  },
};
