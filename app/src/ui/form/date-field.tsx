import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useFormatters } from '../../i18n/use-formatters';
import { MonthCalendar } from '../month-calendar';
import { Sheet } from '../sheet';
import { SheetField, type FieldProps } from './field';

/** Holds a YYYY-MM-DD date. */
export function DateField<Values extends FieldValues>({ control, name, ...frame }: FieldProps<Values>): ReactNode {
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const date = field.value ? String(field.value) : undefined;

  return (
    <SheetField
      {...frame}
      icon="calendar-outline"
      errorMessage={fieldState.error?.message}
      valueLabel={date && formatDate(date)}
      renderSheet={(closeSheet) => (
        <Sheet title={frame.label} onClose={closeSheet}>
          <MonthCalendar
            startDate={date}
            onSelect={(selectedDate) => {
              field.onChange(selectedDate);
              closeSheet();
            }}
          />
        </Sheet>
      )}
    />
  );
}
