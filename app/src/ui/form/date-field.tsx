import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../button';
import { MonthCalendar } from '../month-calendar';
import { ScrollBody } from '../scroll-body';
import { Sheet } from '../sheet';
import { SheetField, type FieldProps } from './field';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Lets the user clear the date to null. */
  isOptional?: boolean;
  /** Shown instead of the formatted date. */
  valueLabel?: string;
}

/** Holds a YYYY-MM-DD date. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  isOptional = false,
  valueLabel,
  ...frame
}: DateFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const date = field.value ? String(field.value) : undefined;

  function renderSheet(closeSheet: () => void): ReactNode {
    function selectDate(selectedDate: string | null): void {
      field.onChange(selectedDate);
      closeSheet();
    }
    const clearButton = <Button variant="plain" label={t('clear')} onPress={() => selectDate(null)} />;
    return (
      <Sheet title={frame.label} onClose={closeSheet} footer={isOptional ? clearButton : undefined}>
        <ScrollBody>
          <MonthCalendar startDate={date} onSelect={selectDate} />
        </ScrollBody>
      </Sheet>
    );
  }

  return (
    <SheetField
      {...frame}
      icon="calendar-outline"
      errorMessage={fieldState.error?.message}
      valueLabel={valueLabel ?? (date && formatDate(date))}
      renderSheet={renderSheet}
    />
  );
}
