import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { createStyles, radii } from '@/theme';

interface Props {
  text: string;
  label: string;
  columnCount: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One choice in a wrapping grid. */
export function PickerCell(props: Props): ReactNode {
  const { text, label, columnCount, isSelected, isDisabled = false, onPress } = props;
  const styles = useStyles();
  const idleColor = isDisabled ? 'inactiveColor' : 'textPrimary';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, { width: `${100 / columnCount}%` }]}
    >
      <View style={[styles.disc, text.length > 2 && styles.capsule, isSelected && styles.selected]}>
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onFill' : idleColor}
          isTabular
          numberOfLines={1}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  cell: { minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  disc: {
    minWidth: 38,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  capsule: { width: '90%' },
  selected: { backgroundColor: colors.primaryFill },
}));
