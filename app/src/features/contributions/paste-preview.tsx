import type { Prefecture } from '@wind-band/contract/prefectures';
import type { SheetPreview, SheetRow } from '@wind-band/contract/result-import';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { Chip, ChipGroup } from '../../ui/chip';
import { SubmitButton } from '../../ui/form/submit-button';
import { RowContainer } from '../../ui/list-row';
import { Footer } from '../../ui/screen';
import { SheetReviewList } from '../result-import/sheet-review-list';

interface PastePreviewProps {
  preview: SheetPreview;
  prefectures: Prefecture[];
  onApply: (rows: SheetRow[]) => void;
  onEditText: () => void;
}

/** A competition is one division on one date, so the user chooses one if the sheet has several. */
export function PastePreview({ preview, prefectures, onApply, onEditText }: PastePreviewProps): ReactNode {
  const { t } = useTranslation('contributions');
  const { formatDate } = useFormatters();
  const formatDivision = ({ division, date }: SheetRow): string =>
    joinDetails([division ?? t('paste.unnamedDivision'), date && formatDate(date)]);

  const divisions = [...new Set(preview.rows.map(formatDivision))];
  const [chosenDivision, setChosenDivision] = useState<string>();
  const [rows, setRows] = useState(preview.rows);
  const chosenRows = divisions.length > 1 ? rows.filter((row) => formatDivision(row) === chosenDivision) : rows;

  const divisionChoice = (
    <RowContainer>
      <ChipGroup title={t('paste.division')}>
        {divisions.map((division) => (
          <Chip
            key={division}
            role="radio"
            label={division}
            isSelected={division === chosenDivision}
            onPress={() => setChosenDivision(division)}
          />
        ))}
      </ChipGroup>
    </RowContainer>
  );

  return (
    <>
      <SheetReviewList
        {...preview}
        rows={rows}
        prefectures={prefectures}
        header={divisions.length > 1 ? divisionChoice : undefined}
        onChange={setRows}
      />
      <Footer>
        <SubmitButton
          label={t('paste.apply', { count: chosenRows.length })}
          error={null}
          isDisabled={chosenRows.length === 0}
          onPress={() => onApply(chosenRows)}
          secondaryAction={{ label: t('paste.editText'), onPress: onEditText }}
        />
      </Footer>
    </>
  );
}
