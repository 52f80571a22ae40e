import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Detection } from '../../../ports/scanner';
import { useServices } from '../../../services-context';
import { Column } from '../../../ui/layout';
import { EmptyState } from '../../../ui/states';
import { useCameraPermission } from '../../media/use-camera-permission';
import { createDetectionFilter } from './detection-filter';
import type { CheckInMutation } from './use-check-in';

interface ScanCameraProps {
  checkIn: CheckInMutation;
  /** Shown below the camera once the permission is granted. */
  children: ReactNode;
}

export function ScanCamera({ checkIn, children }: ScanCameraProps): ReactNode {
  const { t } = useTranslation(['tickets', 'common']);
  const { links, scanner } = useServices();
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useCameraPermission();
  const [shouldStartScan] = useState(createDetectionFilter);

  function handleDetection(detection: Detection): void {
    if (shouldStartScan(detection, checkIn.isPending)) checkIn.mutate(detection.text);
  }

  // Android also reports `denied` where it would prompt again, as after "Only this time".
  async function requestPermissionOrOpenSettings(): Promise<void> {
    if ((await requestPermission()) === 'denied') await links.openSettings();
  }

  if (permission === undefined) return null;
  if (permission !== 'granted') {
    const action =
      permission === 'denied'
        ? { label: t('common:openSettings'), onPress: requestPermissionOrOpenSettings }
        : { label: t('checkIn.camera.allow'), onPress: requestPermission };
    return (
      <EmptyState
        icon="camera-outline"
        title={t('checkIn.camera.title')}
        message={t('checkIn.camera.message')}
        action={{ ...action, variant: 'primary' }}
      />
    );
  }

  return (
    <>
      <Column flex={1} background="header">
        {isFocused && <scanner.QrCodeReader onDetect={handleDetection} />}
      </Column>
      {children}
    </>
  );
}
