import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../ui/progress-bar';

/** Shows the `progress` of useImageUpload, and nothing while it is null. */
export function UploadProgress({ progress }: { progress: number | null }): ReactNode {
  const { t } = useTranslation('media');
  if (progress === null) return null;
  return <ProgressBar fraction={progress} label={t('uploading', { percent: Math.round(progress * 100) })} />;
}
