import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Shows the `progress` of useImageUpload, and nothing while it is null. */
export function UploadProgress({ progress }: { progress: number | null }): ReactNode {
  const { t } = useTranslation('media');
  if (progress === null) return null;

  const percent = Math.round(progress * 100);
  return (
    <Column accessible role="progressbar" aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} gap="xs">
      <Text variant="caption">{t('uploading', { percent })}</Text>
      <Column background="pressed">
        <Column background="accent" style={{ width: `${percent}%`, height: 4 }} />
      </Column>
    </Column>
  );
}
