import type { ConcertFilters } from '@wind-band/contract/concerts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { SheetChip } from '../../ui/filter-chip';
import { Column, Row } from '../../ui/layout';
import { MonthCalendar } from '../../ui/month-calendar';
import { ScrollBody } from '../../ui/scroll-body';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

type DateRange = Pick<ConcertFilters, 'startDate' | 'endDate'>;

interface DateRangeProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

function DateRangeSheet({ value, onChange, onClose }: DateRangeProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['concerts', 'common']);
  const [{ startDate, endDate }, setRange] = useState(value);
  const isChoosingEnd = startDate !== undefined && endDate === undefined;

  function selectDate(date: string): void {
    setRange(isChoosingEnd && date >= startDate ? { startDate, endDate: date } : { startDate: date });
  }

  function applyRange(range: DateRange): void {
    onClose();
    onChange(range);
  }

  const footer = (
    <>
      <Text aria-live="polite" variant="caption" align="center">
        {t('range.hint')}
      </Text>
      <Row gap="sm">
        <Button
          variant="plain"
          label={t('common:clear')}
          onPress={() => applyRange({ startDate: undefined, endDate: undefined })}
        />
        <Column flex={1}>
          <Button
            label={t('range.apply')}
            isDisabled={startDate === undefined}
            onPress={() => applyRange({ startDate, endDate: endDate ?? startDate })}
          />
        </Column>
      </Row>
    </>
  );

  return (
    <Sheet title={t('range.title')} onClose={onClose} footer={footer}>
      <ScrollBody>
        <MonthCalendar startDate={startDate} endDate={endDate} onSelect={selectDate} />
      </ScrollBody>
    </Sheet>
  );
}

export function DateRangeChip({ value, onChange }: DateRangeProps): ReactNode {
  const { t } = useTranslation('concerts');
  const locale = useLocale();
  const formatDay = (date: string): string =>
    new Date(date).toLocaleDateString(locale, { month: 'short', day: 'numeric', timeZone: 'UTC' });

  function formatRange({ startDate, endDate }: DateRange): string | undefined {
    if (startDate === undefined || endDate === undefined) return undefined;
    return startDate === endDate
      ? formatDay(startDate)
      : t('range.value', { start: formatDay(startDate), end: formatDay(endDate) });
  }

  return (
    <SheetChip
      title={t('range.title')}
      valueLabel={formatRange(value)}
      renderSheet={(closeSheet) => <DateRangeSheet value={value} onChange={onChange} onClose={closeSheet} />}
    />
  );
}
