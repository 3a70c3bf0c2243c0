import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStopPlaybackOnUnmount } from '@/hooks/usePlayback';
import { sizes, spacing } from '@/theme';

import { Button } from '../Button';
import { PlayButton } from './PlayButton';
import type { PlayerProps } from './Scrubber';

/** The width that the three controls need side by side at the default text size. */
const MIN_SINGLE_ROW_WIDTH = 320;

type Action = Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'isDisabled'>;

interface Props extends PlayerProps {
  secondaryAction: Action;
  primaryAction: Action;
}

/** A sheet's last row. Play takes the position of Stop, so a double tap on Stop only plays. */
export function PreviewControls(props: Props): ReactNode {
  const { secondaryAction, primaryAction, ...playerProps } = props;
  const { width, fontScale } = useWindowDimensions();
  useStopPlaybackOnUnmount(playerProps.item.id);
  const isStacked = width < MIN_SINGLE_ROW_WIDTH * fontScale;
  const buttonStyle = isStacked ? styles.stackedButton : styles.rowButton;
  return (
    <View style={[styles.controls, !isStacked && styles.row]}>
      <Button {...secondaryAction} variant="secondary" style={buttonStyle} />
      <PlayButton {...playerProps} variant="filled" size={sizes.recordButton} />
      <Button {...primaryAction} style={buttonStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: spacing.medium, marginTop: spacing.tiny },
  row: { flexDirection: 'row' },
  rowButton: { flex: 1 },
  stackedButton: { alignSelf: 'stretch' },
});
