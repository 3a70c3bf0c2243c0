import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyles, getMaxFontScale, sizes, spacing, typography, useTheme } from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

const LABEL_OVERLAP = 26;

interface Props<Values extends FieldValues> extends Omit<TextInputProps, 'value' | 'onChangeText'> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  variant?: 'body' | 'childSmall';
}

/** A labelled form input with its error, for use inside a `ListGroup`. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  variant = 'body',
  style,
  ...inputProps
}: Props<Values>): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  // A line height on a single-line input shifts its text on iOS.
  const { lineHeight, ...fontStyle } = typography[variant];
  return (
    <View>
      <AppText aria-hidden variant="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        keyboardAppearance={colorScheme}
        cursorColor={colors.primaryColor}
        selectionHandleColor={colors.primaryColor}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        {...inputProps}
        style={[
          fontStyle,
          styles.input,
          inputProps.multiline && [styles.multiline, { lineHeight }],
          style,
        ]}
      />
      <FieldError message={error?.message} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  label: { paddingTop: spacing.small + 2, paddingHorizontal: spacing.large },
  // The input extends under its label, so a press anywhere in the row focuses it.
  input: {
    minHeight: sizes.touchTarget,
    marginTop: -LABEL_OVERLAP,
    paddingTop: LABEL_OVERLAP + 2,
    paddingBottom: spacing.medium,
    paddingHorizontal: spacing.large,
    color: colors.textPrimary,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Its text can scroll, and would pass behind the label.
  multiline: { marginTop: 0, paddingTop: 2 },
}));
