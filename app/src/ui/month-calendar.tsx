import { addDays, getTokyoDate } from '@wind-band/contract/tokyo-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters, useLocale } from '../i18n/use-formatters';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { CORNER_RADIUS, MIN_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './touchable';

// Seven columns of larger text do not fit a 360 pt screen.
const MAX_FONT_SCALE = 1.6;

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
          <Text
            key={date.getUTCDay()}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.cell}
          >
            {date.toLocaleDateString(locale, { weekday: 'short', timeZone: 'UTC' })}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function Day({ date, startDate, endDate, onSelect }: MonthCalendarProps & { date: string }): ReactNode {
  const colors = useColors();
  const { formatDate } = useFormatters();
  const isSelected = date === startDate || date === endDate;
  const isInRange = startDate !== undefined && endDate !== undefined && date > startDate && date < endDate;

  return (
    <Touchable
      aria-label={formatDate(date)}
      aria-selected={isSelected || isInRange}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        date === getTokyoDate(new Date()) && { borderWidth: 1, borderColor: colors.accent },
        isInRange && { backgroundColor: colors.accentSurface },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <Text color={isSelected ? 'onPrimary' : 'text'} align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {Number(date.slice(-2))}
      </Text>
    </Touchable>
  );
}

/** Always returns six weeks, so that the month buttons stay in place. Days of other months are null. */
function listWeeks(month: Date): (string | null)[][] {
  const monthPrefix = month.toISOString().slice(0, 7);
  const firstDate = `${monthPrefix}-01`;
  const firstSunday = addDays(firstDate, -new Date(firstDate).getUTCDay());
  return Array.from({ length: 6 }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => {
      const date = addDays(firstSunday, weekIndex * 7 + dayIndex);
      return date.startsWith(monthPrefix) ? date : null;
    }),
  );
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const [month, setMonth] = useState(() => new Date(`${props.startDate ?? getTokyoDate(new Date())}T00:00:00Z`));

  return (
    <Column padding="sm">
      <MonthHeader month={month} onChange={setMonth} />
      {listWeeks(month).map((dates, weekIndex) => (
        <Row key={weekIndex} style={styles.week}>
          {dates.map((date, dayIndex) => (
            <Column key={dayIndex} flex={1} align="center">
              {date !== null && <Day {...props} date={date} />}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  day: { borderRadius: CORNER_RADIUS },
  week: { minHeight: MIN_TARGET_SIZE + 2 },
});
