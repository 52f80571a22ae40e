import type { SheetLine, SheetLineError } from '@wind-band/contract/result-import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { ListRow, RowContainer } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

interface LineErrorRowProps {
  error: SheetLineError;
  onAddRow: () => void;
  onIgnore: (() => void) | undefined;
}

export function LineErrorRow({ error, onAddRow, onIgnore }: LineErrorRowProps): ReactNode {
  const { t } = useTranslation('resultImport');
  const isNote = error.code === 'UNAPPLIED_NOTE';
  return (
    <Column style={{ paddingBottom: SPACING.md }}>
      <RowContainer background="dangerSurface">
        <Text variant="caption">{t('line', { lineNumber: error.lineNumber })}</Text>
        <Text numberOfLines={isNote ? undefined : 6}>{error.text}</Text>
        <Text variant="label" color="danger">
          {t(`lineErrors.${error.code}`)}
        </Text>
      </RowContainer>
      {!isNote && <ListRow icon="add" title={t('addAsRow')} onPress={onAddRow} />}
      {onIgnore && <ListRow icon="close" title={t('ignoreLine')} trailing={false} onPress={onIgnore} />}
    </Column>
  );
}

export function OtherLinesSheet({ lines, onClose }: { lines: SheetLine[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation('resultImport');
  return (
    <Sheet title={t('otherLines', { lineCount: lines.length })} height="full" onClose={onClose}>
      <List
        items={lines}
        getKey={(line) => String(line.lineNumber)}
        renderItem={({ lineNumber, text }) => <ListRow title={text} subtitle={t('line', { lineNumber })} />}
      />
    </Sheet>
  );
}
