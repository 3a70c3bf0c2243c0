import { TextInput } from 'react-native';

import type { DateTimePickers, PickerProps } from '@/services/dateTimePickers/DateTimePickers';

function createPicker(label: string) {
  return function Picker({ value, onChange, onClose }: PickerProps) {
    const selectValue = (selectedValue: string) => {
      onChange(selectedValue);
      onClose();
    };
    return <TextInput aria-label={label} value={value} onChangeText={selectValue} />;
  };
}

/** Text fields labelled "Date picker" and "Time picker". They enforce no bounds. */
export const testDateTimePickers: DateTimePickers = {
  DatePicker: createPicker('Date picker'),
  TimePicker: createPicker('Time picker'),
};
