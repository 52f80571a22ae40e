import { REGIONS, type Prefecture } from '@wind-band/contract/prefectures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/use-formatters';
import { Chip, ChipGroup } from './chip';
import { Sheet, SheetBody } from './sheet';

interface PrefectureChipsProps {
  role: 'radio' | 'checkbox';
  selectedPrefectures: Prefecture[];
  onPress: (prefecture: Prefecture) => void;
}

/** All 47 prefectures, grouped by region. */
export function PrefectureChips({ role, selectedPrefectures, onPress }: PrefectureChipsProps): ReactNode {
  const { formatPlace } = useFormatters();
  return REGIONS.map((region) => (
    <ChipGroup key={region.name} title={formatPlace(region.name)}>
      {region.prefectures.map((prefecture) => (
        <Chip
          key={prefecture}
          role={role}
          label={formatPlace(prefecture)}
          isSelected={selectedPrefectures.includes(prefecture)}
          onPress={() => onPress(prefecture)}
        />
      ))}
    </ChipGroup>
  ));
}

interface PrefectureSheetProps {
  value: Prefecture | undefined;
  onChange: (prefecture: Prefecture) => void;
  /** If given, the sheet offers "All". */
  onClear?: () => void;
  onClose: () => void;
}

/** Closes itself after a choice. */
export function PrefectureSheet({ value, onChange, onClear, onClose }: PrefectureSheetProps): ReactNode {
  const { t } = useTranslation(['common', 'places']);

  function selectPrefecture(prefecture: Prefecture): void {
    onClose();
    onChange(prefecture);
  }

  function clearPrefecture(): void {
    onClose();
    onClear?.();
  }

  return (
    <Sheet title={t('places:prefecture')} onClose={onClose}>
      <SheetBody>
        {onClear && (
          <ChipGroup>
            <Chip role="radio" label={t('all')} isSelected={value === undefined} onPress={clearPrefecture} />
          </ChipGroup>
        )}
        <PrefectureChips role="radio" selectedPrefectures={value ? [value] : []} onPress={selectPrefecture} />
      </SheetBody>
    </Sheet>
  );
}
