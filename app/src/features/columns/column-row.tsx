import type { ColumnSummary } from '@wind-band/contract/columns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useIsEditor } from '../account/hooks';
import { useFormatPostDate } from '../articles/hooks';
import { useHasPlan } from '../plans/hooks';

export function ColumnRow({ column, onPress }: { column: ColumnSummary; onPress: () => void }): ReactNode {
  const { title, minPlan, status } = column;
  const { t } = useTranslation(['columns', 'articles', 'plans']);
  const formatPostDate = useFormatPostDate();
  const isEditor = useIsEditor();
  const canRead = useHasPlan(minPlan) || isEditor;

  return (
    <RowContainer onPress={onPress}>
      <Row wrap gap="sm">
        {minPlan === 'free' ? (
          <Badge label={t('announcement')} />
        ) : (
          <Badge label={t(`plans:names.${minPlan}`)} tone="accent" icon={canRead ? undefined : 'lock-closed'} />
        )}
        {status === 'draft' && <Badge label={t('articles:draft')} />}
        <Text variant="caption">{formatPostDate(column)}</Text>
      </Row>
      <Text variant="subtitle">{title}</Text>
    </RowContainer>
  );
}
