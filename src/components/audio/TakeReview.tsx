import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ProfileColor, Recording } from '@/domain/types';
import { useStopPlaybackOnUnmount } from '@/hooks/usePlayback';
import { sizes, spacing } from '@/theme';

import { Button } from '../Button';
import { InlinePlayer } from './InlinePlayer';
import { PlayButton } from './PlayButton';
import { TALL_WAVEFORM_HEIGHT } from './WaveformBand';

const TAKE_ITEM_ID = 'recorder-take';
/** The width at the default text size that "Retake" needs beside the play button. */
const MIN_SINGLE_ROW_WIDTH = 320;

interface Props {
  audio: Recording;
  color: ProfileColor;
  onKeep: () => void;
  onRetake: () => void;
  /** Further actions, shown above the buttons. */
  children?: ReactNode;
}

/** The play button takes the stop button's position, so a double tap on Stop only plays. */
export function TakeReview({ audio, color, onKeep, onRetake, children }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  useStopPlaybackOnUnmount(TAKE_ITEM_ID);
  const isStacked = width < MIN_SINGLE_ROW_WIDTH * fontScale;
  const buttonStyle = isStacked ? styles.stackedButton : styles.rowButton;
  const playerProps = { item: { id: TAKE_ITEM_ID, audio }, color, label: 'the new recording' };
  return (
    <>
      <InlinePlayer {...playerProps} height={TALL_WAVEFORM_HEIGHT} />
      {children}
      <View style={[styles.controls, !isStacked && styles.row]}>
        <Button label="Retake" variant="secondary" onPress={onRetake} style={buttonStyle} />
        <PlayButton {...playerProps} variant="filled" size={sizes.recordButton} />
        <Button label="Keep" onPress={onKeep} style={buttonStyle} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: spacing.medium, marginTop: spacing.tiny },
  row: { flexDirection: 'row' },
  rowButton: { flex: 1 },
  stackedButton: { alignSelf: 'stretch' },
});
