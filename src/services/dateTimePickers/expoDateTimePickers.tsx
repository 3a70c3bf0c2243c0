import { DateTimePicker, type DateTimePickerProps } from '@expo/ui/community/datetime-picker';
import dayjs from 'dayjs';
import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { parseCalendarDate, toCalendarDate } from '@/domain/calendarDate';

import type { DatePickerProps, DateTimePickers, PickerProps } from './DateTimePickers';

// Every time of day exists on this date: no time zone changed its offset then.
const TIME_PICKER_DATE = '2001-01-15';

function getSharedProps(
  { accentColor, onChange, onClose }: PickerProps,
  serialize: (date: Date) => string,
): Partial<DateTimePickerProps> {
  return {
    accentColor,
    onDismiss: onClose,
    onValueChange(_event, date) {
      onChange(serialize(date));
      if (Platform.OS === 'android') onClose();
    },
  };
}

// This component takes and returns local dates. It converts to Material's UTC days itself.
function DatePicker(props: DatePickerProps): ReactElement {
  const { value, minimumDate, maximumDate } = props;
  return (
    <DateTimePicker
      {...getSharedProps(props, toCalendarDate)}
      mode="date"
      display="inline"
      value={parseCalendarDate(value).toDate()}
      minimumDate={minimumDate ? parseCalendarDate(minimumDate).toDate() : undefined}
      maximumDate={parseCalendarDate(maximumDate).toDate()}
    />
  );
}

function TimePicker(props: PickerProps): ReactElement {
  const [calendar] = useCalendars();
  return (
    <DateTimePicker
      {...getSharedProps(props, (date) => dayjs(date).format('HH:mm'))}
      mode="time"
      display="spinner"
      value={dayjs(`${TIME_PICKER_DATE}T${props.value}`).toDate()}
      is24Hour={calendar.uses24hourClock ?? undefined}
    />
  );
}

export const expoDateTimePickers: DateTimePickers = { DatePicker, TimePicker };
