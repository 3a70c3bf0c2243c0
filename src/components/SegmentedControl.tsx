import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, shadows, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {props.options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-label={label}
          aria-selected={value === props.value}
          onPress={() => props.onChange(value)}
          style={styles.target}
        >
          <View style={[styles.segment, value === props.value && styles.selected]}>
            <AppText variant="secondaryStrong" isCentered>
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.round,
    backgroundColor: colors.inputBackground,
  },
  target: { flex: 1, padding: spacing.tiny },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.tiny,
    borderRadius: radii.round,
  },
  selected: {
    backgroundColor: colors.selectedBackground,
    boxShadow: shadows.selected,
  },
}));
