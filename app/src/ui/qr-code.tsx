import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** Black on white in both themes, which is what scanners read. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <QRCode value={text} size={232} quietZone={24} />
    </View>
  );
}
