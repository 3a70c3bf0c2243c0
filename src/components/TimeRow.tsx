import type { ReactNode } from 'react';

import { useServices } from '@/hooks/useApplication';
import { useDateFormatter } from '@/hooks/useToday';

import type { IconName } from './Icon';
import { PickerRow } from './PickerRow';

interface Props {
  label: string;
  icon?: IconName;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeRow({ label, icon = 'clock', value, onChange }: Props): ReactNode {
  const { TimePicker } = useServices().dateTimePickers;
  const { formatTimeOfDay } = useDateFormatter();
  return (
    <PickerRow
      label={label}
      icon={icon}
      valueText={formatTimeOfDay(value)}
      renderPicker={(pickerProps) => (
        <TimePicker {...pickerProps} value={value} onChange={onChange} />
      )}
    />
  );
}
