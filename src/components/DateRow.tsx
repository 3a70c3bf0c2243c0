import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CalendarDate } from '@/domain/types';
import { useServices } from '@/hooks/useApplication';
import { useDateFormatter } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { Divider } from './Divider';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { PickerRow } from './PickerRow';

interface Props {
  label: string;
  icon?: IconName;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  minimumDate?: CalendarDate | null;
  maximumDate: CalendarDate;
  emptyText?: string;
  /** Adds a row that removes the date. */
  onClear?: () => void;
  error?: string;
}

export function DateRow(props: Props): ReactNode {
  const { label, icon = 'calendar', value, onChange, minimumDate, maximumDate } = props;
  const { emptyText = 'Not set', onClear, error } = props;
  const { DatePicker } = useServices().dateTimePickers;
  const { formatRelativeDate } = useDateFormatter();
  // The range includes a stored date outside it: iOS would replace that date on opening, and it
  // crashes on an inverted range, which a birth date from a later time zone can cause.
  const selectedDate = value ?? maximumDate;
  const rangeStart = minimumDate && minimumDate > selectedDate ? selectedDate : minimumDate;
  const rangeEnd = maximumDate < selectedDate ? selectedDate : maximumDate;

  return (
    <View>
      <PickerRow
        label={label}
        icon={icon}
        valueText={value ? formatRelativeDate(value) : emptyText}
        error={error}
        renderPicker={(pickerProps) => (
          <DatePicker
            {...pickerProps}
            value={selectedDate}
            minimumDate={rangeStart ?? undefined}
            maximumDate={rangeEnd}
            onChange={onChange}
          />
        )}
      />
      {value && onClear && (
        <>
          <Divider inset={spacing.large} />
          <ListRow label="Remove date" icon="close" tone="action" onPress={onClear} />
        </>
      )}
    </View>
  );
}
