import type { Prefecture } from '@wind-band/contract/prefectures';
import type { SheetPreview, SheetRow } from '@wind-band/contract/result-import';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Footer } from '../../ui/screen';
import { SheetReviewList } from '../result-import/sheet-review-list';

interface PastePreviewProps {
  preview: SheetPreview;
  /** The competition's division. It is preselected if the sheet has it on one date only. */
  division: string;
  prefectures: Prefecture[];
  onApply: (rows: SheetRow[]) => void;
  onEditText: () => void;
}

/** A competition is one division on one date, so the user chooses one if the sheet has several. */
export function PastePreview({ preview, division, prefectures, onApply, onEditText }: PastePreviewProps): ReactNode {
  const { t } = useTranslation('contributions');
  const { formatDate } = useFormatters();
  const formatDivision = (row: SheetRow): string =>
    joinDetails([row.division ?? t('paste.unnamedDivision'), row.date && formatDate(row.date)]);
  const listLabels = (sheetRows: SheetRow[]): string[] => [...new Set(sheetRows.map(formatDivision))];

  const labels = listLabels(preview.rows);
  const matchingLabels = listLabels(preview.rows.filter((row) => row.division === division));
  const [chosenLabel, setChosenLabel] = useState(matchingLabels.length === 1 ? matchingLabels[0] : undefined);
  const [rows, setRows] = useState(preview.rows);
  const chosenRows = labels.length > 1 ? rows.filter((row) => formatDivision(row) === chosenLabel) : rows;
  const shownRows = chosenRows.length > 0 ? chosenRows : rows;
  const hiddenRows = rows.filter((row) => !shownRows.includes(row));

  const divisionChoice = (
    <RowContainer>
      <ChipGroup title={t('paste.division')}>
        {labels.map((label) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={label === chosenLabel}
            onPress={() => setChosenLabel(label)}
          />
        ))}
      </ChipGroup>
    </RowContainer>
  );

  return (
    <>
      <SheetReviewList
        {...preview}
        rows={shownRows}
        prefectures={prefectures}
        header={labels.length > 1 ? divisionChoice : undefined}
        onChange={(editedRows) => setRows([...editedRows, ...hiddenRows])}
      />
      <Footer>
        <Row gap="sm" align="stretch">
          <Column flex={1}>
            <Button variant="secondary" label={t('paste.editText')} onPress={onEditText} />
          </Column>
          <Column flex={1}>
            <Button
              label={t('paste.apply', { count: chosenRows.length })}
              isDisabled={chosenRows.length === 0}
              onPress={() => onApply(chosenRows)}
            />
          </Column>
        </Row>
      </Footer>
    </>
  );
}
