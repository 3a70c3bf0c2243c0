import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { PickerProps } from '@/services/dateTimePickers/DateTimePickers';
import { spacing } from '@/theme';

import { PickerCell } from './PickerCell';

const listValues = (count: number, step: number): string[] =>
  Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));

const HOURS = listValues(24, 1);
const MINUTES = listValues(12, 5);

interface GridProps {
  title: string;
  values: string[];
  selectedValue: string;
  onSelect: (value: string) => void;
}

function ValueGrid({ title, values, selectedValue, onSelect }: GridProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={title} style={styles.grid}>
      <AppText aria-hidden variant="captionStrong" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {values.map((value) => (
        <PickerCell
          key={value}
          text={value}
          label={`${title} ${value}`}
          columnCount={6}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

export function BrowserTimePicker({ value, onChange }: PickerProps): ReactNode {
  const hour = value.slice(0, 2);
  const minute = value.slice(3);
  return (
    <>
      <ValueGrid
        title="Hour"
        values={HOURS}
        selectedValue={hour}
        onSelect={(newHour) => onChange(`${newHour}:${minute}`)}
      />
      <ValueGrid
        title="Minute"
        values={MINUTES}
        selectedValue={minute}
        onSelect={(newMinute) => onChange(`${hour}:${newMinute}`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: spacing.small },
  title: { width: '100%', paddingHorizontal: spacing.medium, paddingVertical: spacing.tiny },
});
