import type { ComponentType } from 'react';

import type { CalendarDate } from '@/domain/types';

export interface PickerProps {
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  accentColor: string;
  onChange: (value: string) => void;
  /** A dialog has closed, so the caller unmounts the picker. An inline picker never calls it. */
  onClose: () => void;
}

export interface DatePickerProps extends PickerProps {
  minimumDate?: CalendarDate;
  maximumDate: CalendarDate;
}

/** A mounted picker is open: inline on iOS, and as a dialog on Android. */
export interface DateTimePickers {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<PickerProps>;
}
