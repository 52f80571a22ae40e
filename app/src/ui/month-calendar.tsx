import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { useFormatters, useLocale } from '../i18n/use-formatters';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { CORNER_RADIUS, useColors } from './theme';
import { Touchable } from './touchable';

// 2023-01-01 was a Sunday.
const WEEK_DATES = [1, 2, 3, 4, 5, 6, 7].map((day) => new Date(Date.UTC(2023, 0, day)));

interface MonthCalendarProps {
  /** The selected date, or the first date of the selected range. */
  startDate: string | undefined;
  endDate?: string;
  onSelect: (date: string) => void;
}

function MonthHeader({ month, onChange }: { month: Date; onChange: (month: Date) => void }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const addMonths = (count: number): void =>
    onChange(new Date(Date.UTC(month.getUTCFullYear(), month.getUTCMonth() + count)));

  return (
    <Column gap="sm">
      <Row>
        <IconButton
          label={t('calendar.previousYear')}
          icon="play-back-outline"
          color="textSecondary"
          onPress={() => addMonths(-12)}
        />
        <IconButton label={t('calendar.previousMonth')} icon="chevron-back" onPress={() => addMonths(-1)} />
        <Text aria-live="polite" variant="strong" align="center" style={styles.cell}>
          {month.toLocaleDateString(locale, { year: 'numeric', month: 'long', timeZone: 'UTC' })}
        </Text>
        <IconButton label={t('calendar.nextMonth')} icon="chevron-forward" onPress={() => addMonths(1)} />
        <IconButton
          label={t('calendar.nextYear')}
          icon="play-forward-outline"
          color="textSecondary"
          onPress={() => addMonths(12)}
        />
      </Row>
      <Row aria-hidden>
        {WEEK_DATES.map((date) => (
          <Text key={date.getUTCDay()} variant="caption" align="center" style={styles.cell}>
            {date.toLocaleDateString(locale, { weekday: 'short', timeZone: 'UTC' })}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function Day({ date, startDate, endDate, onSelect }: MonthCalendarProps & { date: DateData }): ReactNode {
  const colors = useColors();
  const { formatDate } = useFormatters();
  const { dateString } = date;
  const isSelected = dateString === startDate || dateString === endDate;
  const isInRange = startDate !== undefined && endDate !== undefined && dateString > startDate && dateString < endDate;

  return (
    <Touchable
      aria-label={formatDate(dateString)}
      aria-selected={isSelected || isInRange}
      onPress={() => onSelect(dateString)}
      style={[
        styles.day,
        dateString === getTokyoDate(new Date()) && { borderWidth: 1, borderColor: colors.accent },
        isInRange && { backgroundColor: colors.accentSurface },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <Text color={isSelected ? 'onPrimary' : 'text'} align="center" maxFontSizeMultiplier={1.6}>
        {date.day}
      </Text>
    </Touchable>
  );
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const [month, setMonth] = useState(() => new Date(`${props.startDate ?? getTokyoDate(new Date())}T00:00:00Z`));

  return (
    <Column padding="sm">
      <MonthHeader month={month} onChange={setMonth} />
      <Calendar
        initialDate={month.toISOString().slice(0, 10)}
        hideExtraDays
        customHeader={() => null}
        dayComponent={({ date }) => date && <Day {...props} date={date} />}
        theme={{ calendarBackground: 'transparent', weekVerticalMargin: 1 }}
        style={styles.grid}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  day: { borderRadius: CORNER_RADIUS },
  // The height of six weeks, so that the month buttons stay in place.
  grid: { minHeight: 276, paddingLeft: 0, paddingRight: 0 },
});
