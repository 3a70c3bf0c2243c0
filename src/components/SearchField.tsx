import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_WORD_LENGTH } from '@/domain/limits';
import {
  createStyles,
  getMaxFontScale,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_WORD_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        cursorColor={colors.primaryColor}
        selectionHandleColor={colors.primaryColor}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChangeText('')} style={styles.clear}>
          <Icon name="close" size={18} color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.medium,
    borderRadius: radii.round,
    backgroundColor: colors.inputBackground,
  },
  input: {
    ...typography.body,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.small,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
}));
