import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { parseCalendarDate, toCalendarDate } from '@/domain/calendarDate';
import type { DatePickerProps } from '@/services/dateTimePickers/DateTimePickers';
import { spacing } from '@/theme';

import { PickerCell } from './PickerCell';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const YEAR_PAGE_SIZE = 20;

interface StepButtonProps {
  step: -1 | 1;
  label: string;
  isDisabled: boolean;
  onStep: (step: number) => void;
}

function StepButton({ step, label, isDisabled, onStep }: StepButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onStep(step)}
      style={[styles.step, { transform: [{ scaleX: step }] }]}
    >
      <Icon name="chevronRight" size={28} color={isDisabled ? 'inactiveColor' : 'primaryColor'} />
    </Touchable>
  );
}

/** An inline month calendar like iOS's. Its title switches to a grid of years. */
export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { value, minimumDate = '1900-01-01', maximumDate, onChange } = props;
  const [month, setMonth] = useState(() => parseCalendarDate(value).date(1));
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const stepMonth = (step: number): void => setMonth(month.add(step, 'month'));

  function renderYears(): ReactNode {
    const lastYear = parseCalendarDate(maximumDate).year();
    return Array.from({ length: YEAR_PAGE_SIZE }, (_, index) => lastYear - index).map((year) => (
      <PickerCell
        key={year}
        text={String(year)}
        label={String(year)}
        columnCount={4}
        isSelected={year === month.year()}
        isDisabled={year < parseCalendarDate(minimumDate).year()}
        onPress={() => {
          setMonth(month.year(year));
          setIsChoosingYear(false);
        }}
      />
    ));
  }

  function renderDays(): ReactNode {
    const days = Array.from({ length: month.daysInMonth() }, (_, index) => month.date(index + 1));
    const leadingDayCount = (month.day() + 6) % WEEKDAYS.length;
    return (
      <>
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            aria-hidden
            variant="captionStrong"
            color="textMuted"
            isCentered
            numberOfLines={1}
            style={styles.weekday}
          >
            {weekday}
          </AppText>
        ))}
        <View style={{ width: `${(100 * leadingDayCount) / WEEKDAYS.length}%` }} />
        {days.map((day) => {
          const date = toCalendarDate(day);
          return (
            <PickerCell
              key={date}
              text={day.format('D')}
              label={day.format('D MMMM YYYY')}
              columnCount={WEEKDAYS.length}
              isSelected={date === value}
              isDisabled={date < minimumDate || date > maximumDate}
              onPress={() => onChange(date)}
            />
          );
        })}
      </>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Button
          label={month.format('MMMM YYYY')}
          accessibilityLabel={`${month.format('MMMM YYYY')}, choose a year`}
          variant="plain"
          onPress={() => setIsChoosingYear(!isChoosingYear)}
          style={styles.title}
        />
        <StepButton
          step={-1}
          label="Previous month"
          isDisabled={toCalendarDate(month) <= minimumDate}
          onStep={stepMonth}
        />
        <StepButton
          step={1}
          label="Next month"
          isDisabled={toCalendarDate(month.add(1, 'month')) > maximumDate}
          onStep={stepMonth}
        />
      </View>
      <View role="radiogroup" aria-label="Date picker" style={styles.grid}>
        {isChoosingYear ? renderYears() : renderDays()}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingBottom: spacing.small },
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.small },
  title: { flexShrink: 1, marginEnd: 'auto' },
  step: { alignItems: 'center', justifyContent: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: `${100 / WEEKDAYS.length}%`, paddingVertical: spacing.tiny },
});
