import type { QrCodeReaderProps, Scanner } from '@wind-band/app/src/ports/scanner';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

/** A text field takes the camera's place. */
function QrCodeReader({ onDetect }: QrCodeReaderProps): ReactNode {
  return (
    <View style={styles.container}>
      <TextInput
        aria-label="Scanned text"
        placeholder="Paste a ticket link, press Enter"
        selectTextOnFocus
        onSubmitEditing={({ nativeEvent }) => onDetect({ text: nativeEvent.text, timeMs: performance.now() })}
        style={styles.input}
      />
    </View>
  );
}

export function createBrowserScanner(): Scanner {
  return { QrCodeReader, playHaptic: (kind) => console.log(`haptic feedback: kind=${kind}`) };
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', padding: 24, backgroundColor: 'black' },
  input: { padding: 12, backgroundColor: 'white' },
});
