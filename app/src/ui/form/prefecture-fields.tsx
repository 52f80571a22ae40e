import type { Prefecture } from '@wind-band/contract/prefectures';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { Button } from '../button';
import { PrefectureChips, PrefectureSheet } from '../prefecture-sheet';
import { Sheet, SheetBody } from '../sheet';
import { SheetField, type FieldProps } from './field';

export function PrefectureField<Values extends FieldValues>({
  control,
  name,
  ...frame
}: FieldProps<Values>): ReactNode {
  const { formatPlace } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const prefecture: Prefecture | undefined = field.value ?? undefined;

  return (
    <SheetField
      {...frame}
      errorMessage={fieldState.error?.message}
      valueLabel={prefecture && formatPlace(prefecture)}
      renderSheet={(closeSheet) => (
        <PrefectureSheet value={prefecture} onChange={field.onChange} onClose={closeSheet} />
      )}
    />
  );
}

/** Holds any number of prefectures. */
export function PrefectureListField<Values extends FieldValues>({
  control,
  name,
  ...frame
}: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { formatPlace } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const prefectures: Prefecture[] = field.value;

  function togglePrefecture(prefecture: Prefecture): void {
    field.onChange(
      prefectures.includes(prefecture)
        ? prefectures.filter((other) => other !== prefecture)
        : [...prefectures, prefecture],
    );
  }

  return (
    <SheetField
      {...frame}
      errorMessage={fieldState.error?.message}
      valueLabel={joinDetails(prefectures.map(formatPlace))}
      renderSheet={(closeSheet) => (
        <Sheet title={frame.label} onClose={closeSheet} footer={<Button label={t('done')} onPress={closeSheet} />}>
          <SheetBody>
            <PrefectureChips role="checkbox" selectedPrefectures={prefectures} onPress={togglePrefecture} />
          </SheetBody>
        </Sheet>
      )}
    />
  );
}
