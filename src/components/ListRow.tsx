import type { ComponentProps, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Switch, useWindowDimensions, View } from 'react-native';

import { joinLabelParts } from '@/domain/formatting';
import { DISABLED_OPACITY, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ContentProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the icon, for an avatar. */
  leading?: ReactNode;
  /** `action` and `destructive` colour the label like a button's. */
  tone?: 'default' | 'action' | 'destructive';
}

const LABEL_COLORS = {
  default: 'textPrimary',
  action: 'primaryColor',
  destructive: 'errorColor',
} as const;

function RowContent(props: ContentProps): ReactNode {
  const { label, description, value, icon, leading, tone = 'default' } = props;
  return (
    <>
      {leading}
      {icon && <Icon name={icon} color={tone === 'destructive' ? 'errorColor' : 'primaryColor'} />}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <AppText color={LABEL_COLORS[tone]} style={styles.text}>
            {label}
          </AppText>
          {value ? (
            <AppText color="textMuted" style={styles.text}>
              {value}
            </AppText>
          ) : null}
        </View>
        {description ? (
          <AppText variant="secondary" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

function getRowLabel({ label, value, description }: ContentProps): string {
  return joinLabelParts(label, value, description);
}

interface ListRowProps extends ContentProps {
  onPress?: () => void;
  /** Defaults to true for a pressable row in the default tone. */
  hasChevron?: boolean;
  /** A control of its own. Use it on rows without `onPress`. */
  trailing?: ReactNode;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { onPress, tone = 'default', trailing, isBusy = false, isDisabled = false } = props;
  const { hasChevron = Boolean(onPress) && tone === 'default' } = props;
  const { colors } = useTheme();
  const content = (
    <>
      <RowContent {...props} />
      {trailing}
      {isBusy && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      {hasChevron && !isBusy && <Icon name="chevronRight" size={20} color="inactiveColor" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={getRowLabel(props)}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

/** Below this width, in units of the text size, a button would leave the label too little space. */
const MIN_WIDTH_FOR_INLINE_BUTTON = 340;

interface ButtonRowProps extends ContentProps {
  /** Without it the row is only text. */
  button?: Omit<ComponentProps<typeof Button>, 'variant' | 'size' | 'style'>;
}

export function ButtonRow({ button, ...content }: ButtonRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const control = button && <Button {...button} variant="secondary" size="small" />;
  if (width / fontScale >= MIN_WIDTH_FOR_INLINE_BUTTON)
    return <ListRow {...content} trailing={control} />;
  return (
    <View>
      <ListRow {...content} />
      {control && <View style={styles.stackedButton}>{control}</View>}
    </View>
  );
}

interface SwitchRowProps extends ContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  // react-native-web takes the colour of the on position from `activeThumbColor`.
  const thumbColors = { thumbColor: colors.onFill, activeThumbColor: colors.onFill };
  return (
    <View style={[styles.row, styles.switchRow]}>
      <RowContent {...content} />
      <View>
        <Switch
          // The native switch does not read `aria-label`.
          accessibilityLabel={content.label}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={spacing.medium}
          {...thumbColors}
          trackColor={{ true: colors.switchColor, false: colors.inactiveColor }}
        />
      </View>
    </View>
  );
}

interface CheckRowProps extends ContentProps {
  isChecked: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function CheckRow(props: CheckRowProps): ReactNode {
  const { isChecked, onPress, role = 'radio' } = props;
  return (
    <Touchable
      role={role}
      aria-label={getRowLabel(props)}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...props} />
      {isChecked && <Icon name={role === 'radio' ? 'check' : 'checkCircle'} color="primaryColor" />}
      {!isChecked && role === 'checkbox' && <Icon name="circle" color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: 48,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  stackedButton: {
    marginTop: -spacing.small,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.small,
  },
  switchRow: { paddingVertical: spacing.small },
  disabled: { opacity: DISABLED_OPACITY },
  texts: { flex: 1 },
  // With large text the value wraps below the label.
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
  },
  text: { maxWidth: '100%' },
});
