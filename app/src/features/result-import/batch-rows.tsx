import type { RowWarning } from '@wind-band/contract/result-import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { WarningLines } from './review-row';

interface WarningBatchRowProps {
  warnings: RowWarning[];
  rowCount: number;
  onConfirm: () => void;
}

export function WarningBatchRow({ warnings, rowCount, onConfirm }: WarningBatchRowProps): ReactNode {
  const { t } = useTranslation('resultImport');
  return (
    <Column gap="sm" padding="lg">
      <Text role="heading" variant="strong">
        {t('warningBatch', { rowCount })}
      </Text>
      <WarningLines warnings={warnings} />
      <Button variant="secondary" icon="checkmark-done" label={t('confirmRows', { rowCount })} onPress={onConfirm} />
    </Column>
  );
}

export function ErrorBatchRow({ lineCount, onIgnore }: { lineCount: number; onIgnore?: () => void }): ReactNode {
  const { t } = useTranslation('resultImport');
  return (
    <Column gap="sm" padding="lg">
      <Text role="heading" variant="strong">
        {t('errorBatch', { lineCount })}
      </Text>
      <Text variant="caption">{t('errorBatchHint')}</Text>
      {onIgnore && (
        <Button variant="secondary" icon="close" label={t('ignoreLines', { lineCount })} onPress={onIgnore} />
      )}
    </Column>
  );
}
