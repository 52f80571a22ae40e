import type { GroupSummary } from '@wind-band/contract/groups';
import type { RowWarning, SheetRow } from '@wind-band/contract/result-import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/use-formatters';
import { Column, Row } from '../../ui/layout';
import { ListRow, RowContainer } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useIsEditor } from '../account/hooks';
import { OutcomeSummary } from '../competitions/outcome-summary';
import { PieceLines } from '../competitions/piece-lines';
import { useDescribeGroup } from '../groups/hooks';

const INLINE_CANDIDATE_COUNT = 4;

/** What will be published for a row, with the linked groups if their names differ from the printed one. */
export function RowSummary({ row }: { row: SheetRow }): ReactNode {
  const linkedNames = row.groups.map((group) => group.name).join('・');
  const caption = linkedNames === '' || linkedNames === row.groupName ? undefined : `→ ${linkedNames}`;
  return (
    <>
      <Row gap="sm" align="flex-start">
        {row.order !== null && (
          <Text color="textSecondary" style={{ flexShrink: 0 }}>
            {row.order}
          </Text>
        )}
        <Column flex={1}>
          <OutcomeSummary title={row.groupName} caption={caption} outcome={row} />
        </Column>
      </Row>
      <PieceLines performance={row} />
    </>
  );
}

export function WarningLines({ warnings }: { warnings: RowWarning[] }): ReactNode {
  const { t } = useTranslation('resultImport');
  return warnings.map((warning) => (
    <Text key={warning} variant="label" color="accent">
      {t(`warnings.${warning}`)}
    </Text>
  ));
}

interface HighlightedRowProps {
  row: SheetRow;
  onEdit: () => void;
  children?: ReactNode;
}

/** A row with its position on the sheet and, if it has warnings, the text that it was read from. */
export function HighlightedRow({ row, onEdit, children }: HighlightedRowProps): ReactNode {
  const { t } = useTranslation('resultImport');
  return (
    <RowContainer background="accentSurface" onPress={onEdit}>
      <Text variant="caption">
        {joinDetails([t('line', { lineNumber: row.lineNumber }), row.division, row.blockLabel])}
      </Text>
      <RowSummary row={row} />
      {row.warnings.length > 0 && <Text variant="caption">{t('printedAs', { text: row.sourceText })}</Text>}
      {children}
    </RowContainer>
  );
}

interface AttentionRowProps {
  row: SheetRow;
  onEdit: () => void;
  onChooseGroup: (group: GroupSummary) => void;
  onShowCandidates: () => void;
  onSearch: () => void;
  onConfirm: () => void;
}

/** A row without a group, followed by its candidates, or a row with warnings. */
export function AttentionRow({
  row,
  onEdit,
  onChooseGroup,
  onShowCandidates,
  onSearch,
  onConfirm,
}: AttentionRowProps): ReactNode {
  const { t } = useTranslation('resultImport');
  const describeGroup = useDescribeGroup();
  const isEditor = useIsEditor();
  const candidateCount = row.candidates.length;

  return (
    <Column style={{ paddingBottom: SPACING.md }}>
      <HighlightedRow row={row} onEdit={onEdit}>
        <WarningLines warnings={row.warnings} />
        {row.groups.length === 0 && (
          <Text variant="label" color="accent">
            {candidateCount > 0 ? t('ambiguous') : t('unmatched')}
          </Text>
        )}
      </HighlightedRow>
      {row.groups.length > 0 ? (
        <ListRow icon="checkmark" title={t('confirmRow')} trailing={false} onPress={onConfirm} />
      ) : (
        <>
          {row.candidates.slice(0, INLINE_CANDIDATE_COUNT).map((group) => (
            <ListRow
              key={group.id}
              icon="radio-button-off"
              title={group.name}
              subtitle={describeGroup(group)}
              trailing={false}
              onPress={() => onChooseGroup(group)}
            />
          ))}
          {candidateCount > INLINE_CANDIDATE_COUNT && (
            <ListRow icon="list-outline" title={t('moreCandidates', { candidateCount })} onPress={onShowCandidates} />
          )}
          <ListRow icon="search" title={isEditor ? t('searchOrCreate') : t('search')} onPress={onSearch} />
        </>
      )}
    </Column>
  );
}
