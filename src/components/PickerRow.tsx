import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { PickerProps } from '@/services/dateTimePickers/DateTimePickers';
import { spacing, useTheme } from '@/theme';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { useScrollIntoView } from './useScrollIntoView';

interface Props {
  label: string;
  icon?: IconName;
  valueText: string;
  error?: string;
  renderPicker: (props: Pick<PickerProps, 'accentColor' | 'onClose'>) => ReactNode;
}

/** A row of a `ListGroup` that shows and hides a system picker. */
export function PickerRow({ label, icon, valueText, error, renderPicker }: Props): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const rowRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  return (
    <View ref={rowRef} onLayout={() => isOpen && rowRef.current && scrollIntoView(rowRef.current)}>
      <ListRow
        label={label}
        icon={icon}
        value={valueText}
        hasChevron={!isOpen}
        trailing={isOpen && <Icon name="chevronDown" size={20} color="primaryColor" />}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      <FieldError message={error} />
      {isOpen && (
        <View style={styles.picker}>
          {renderPicker({ accentColor: colors.primaryColor, onClose: () => setIsOpen(false) })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { marginHorizontal: spacing.tiny } });
