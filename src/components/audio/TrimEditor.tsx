import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { hasSameTrim, moveTrimEdge, resetTrim, type TrimEdge } from '@/audio/trimRange';
import { formatPrecisePosition } from '@/domain/formatting';
import { decodeLevels, getPlaybackRange } from '@/domain/recording';
import type { ProfileColor, Recording } from '@/domain/types';
import { useItemPositionMs, usePlayback, useStopPlaybackOnUnmount } from '@/hooks/usePlayback';
import { createStyles, sizes, spacing, useProfilePalette } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { PlayButton } from './PlayButton';
import { HANDLE_OUTSET, TrimHandle } from './TrimHandle';
import { TALL_WAVEFORM_HEIGHT, WaveformBand } from './WaveformBand';
import { WaveformBars } from './WaveformBars';

const PREVIEW_ITEM_ID = 'trim-preview';

interface Props {
  initialAudio: Recording;
  color: ProfileColor;
  onDone: (audio: Recording) => void;
}

function RangeTime({ label, positionMs }: { label: string; positionMs: number }): ReactNode {
  return (
    <View aria-hidden>
      <AppText variant="caption" color="textMuted" isCentered>
        {label}
      </AppText>
      <AppText variant="heading" isTabular isCentered>
        {formatPrecisePosition(positionMs)}
      </AppText>
    </View>
  );
}

export function TrimEditor({ initialAudio, color, onDone }: Props): ReactNode {
  const styles = useStyles();
  const palette = useProfilePalette(color);
  const playback = usePlayback();
  const previewPositionMs = useItemPositionMs(PREVIEW_ITEM_ID);
  const [audio, setAudio] = useState(initialAudio);
  const [trackWidth, setTrackWidth] = useState(1);
  useStopPlaybackOnUnmount(PREVIEW_ITEM_ID);
  const { durationMs } = audio;
  const { startMs, endMs } = getPlaybackRange(audio);
  const getX = (positionMs: number): number =>
    HANDLE_OUTSET + (positionMs / durationMs) * trackWidth;

  function changeAudio(nextAudio: Recording): void {
    if (playback.store.getState().item) playback.stop();
    setAudio(nextAudio);
  }

  const renderHandle = (edge: TrimEdge, positionMs: number): ReactNode => (
    <TrimHandle
      edge={edge}
      positionMs={positionMs}
      durationMs={durationMs}
      trackWidth={trackWidth}
      palette={palette}
      onMove={(targetMs) => changeAudio(moveTrimEdge(audio, edge, targetMs))}
    />
  );

  const selectionStyle = {
    left: getX(startMs),
    width: getX(endMs) - getX(startMs),
    borderColor: palette.accent,
    backgroundColor: palette.surface,
  };

  return (
    <>
      <WaveformBand style={styles.band}>
        <View style={[styles.selection, selectionStyle]} />
        <View onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
          <WaveformBars
            levels={audio.levels === null ? null : decodeLevels(audio.levels)}
            tintColor={palette.accent}
            tintStart={startMs / durationMs}
            tintEnd={endMs / durationMs}
            height={TALL_WAVEFORM_HEIGHT}
          />
        </View>
        {previewPositionMs > 0 && (
          <View style={[styles.playhead, { left: getX(startMs + previewPositionMs) }]} />
        )}
        {renderHandle('start', startMs)}
        {renderHandle('end', endMs)}
      </WaveformBand>
      <View style={styles.controls}>
        <RangeTime label="Start" positionMs={startMs} />
        <PlayButton
          item={{ id: PREVIEW_ITEM_ID, audio }}
          color={color}
          label="the trimmed recording"
          variant="filled"
          size={sizes.button}
        />
        <RangeTime label="End" positionMs={endMs} />
      </View>
      <AppText variant="secondary" color="textMuted" isCentered>
        Drag the handles around the word. The whole recording is kept, so you can undo this later.
      </AppText>
      <Button label="Done" onPress={() => onDone(audio)} />
      <Button
        label="Reset"
        variant="plain"
        isDisabled={hasSameTrim(audio, resetTrim(audio))}
        onPress={() => changeAudio(resetTrim(audio))}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  band: { paddingHorizontal: HANDLE_OUTSET },
  selection: { position: 'absolute', top: 0, bottom: 0, borderTopWidth: 2, borderBottomWidth: 2 },
  playhead: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    width: 2,
    backgroundColor: colors.textPrimary,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.medium,
  },
}));
