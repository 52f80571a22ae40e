import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { Chip, ChipGroup } from '../chip';
import { Column, Row } from '../layout';
import { Sheet, SheetBody } from '../sheet';
import { Text } from '../text';
import { SheetField, type FieldProps } from './field';

const INITIAL_TIME = '14:00';
const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const MINUTES = Array.from({ length: 12 }, (_, stepIndex) => String(stepIndex * 5).padStart(2, '0'));

/** Fits six chips in a row, or fewer with large text. */
const CELL_STYLE = { flexGrow: 1, minWidth: '14%' } as const;

interface NumberGridProps {
  title: string;
  prefix?: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
}

function NumberGrid({ title, prefix = '', options, value, onChange }: NumberGridProps): ReactNode {
  return (
    <ChipGroup title={title}>
      {options.map((option) => (
        <Column key={option} style={CELL_STYLE}>
          <Chip role="radio" label={prefix + option} isSelected={option === value} onPress={() => onChange(option)} />
        </Column>
      ))}
    </ChipGroup>
  );
}

interface TimeSheetProps {
  title: string;
  initialTime: string;
  onChange: (time: string | null) => void;
  onClose: () => void;
}

function TimeSheet({ title, initialTime, onChange, onClose }: TimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [minute, setMinute] = useState(initialTime.slice(3));
  const time = `${hour}:${minute}`;

  function selectTime(selectedTime: string | null): void {
    onChange(selectedTime);
    onClose();
  }

  const footer = (
    <Row gap="sm">
      <Button variant="plain" label={t('clear')} onPress={() => selectTime(null)} />
      <Column flex={1}>
        <Button label={t('done')} onPress={() => selectTime(time)} />
      </Column>
    </Row>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <SheetBody>
        <Text aria-live="polite" variant="display" align="center">
          {time}
        </Text>
        <NumberGrid title={t('time.hour')} options={HOURS} value={hour} onChange={setHour} />
        <NumberGrid title={t('time.minute')} prefix=":" options={MINUTES} value={minute} onChange={setMinute} />
      </SheetBody>
    </Sheet>
  );
}

/** Holds an HH:MM time in steps of five minutes, or null. */
export function TimeField<Values extends FieldValues>({ control, name, ...frame }: FieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const time = field.value ? String(field.value) : undefined;

  return (
    <SheetField
      {...frame}
      icon="time-outline"
      errorMessage={fieldState.error?.message}
      valueLabel={time}
      renderSheet={(closeSheet) => (
        <TimeSheet
          title={frame.label}
          initialTime={time ?? INITIAL_TIME}
          onChange={field.onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}
