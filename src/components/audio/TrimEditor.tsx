import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import { hasSameTrim, moveTrimEdge, resetTrim, type TrimEdge } from '@/audio/trimRange';
import { decodeLevels, getPlaybackRange } from '@/domain/recording';
import type { ProfileColor, Recording } from '@/domain/types';
import { useItemPositionMs, usePlayback } from '@/hooks/usePlayback';
import { createStyles, useProfilePalette } from '@/theme';

import { AppText } from '../AppText';
import { PreviewControls } from './PreviewControls';
import { HANDLE_OUTSET, TrimHandle } from './TrimHandle';
import { TrimStepper } from './TrimStepper';
import { TALL_WAVEFORM_HEIGHT, WaveformBand } from './WaveformBand';
import { WaveformBars } from './WaveformBars';

const PREVIEW_ITEM_ID = 'trim-preview';

interface Props {
  initialAudio: Recording;
  color: ProfileColor;
  onDone: (audio: Recording) => void;
}

export function TrimEditor({ initialAudio, color, onDone }: Props): ReactNode {
  const styles = useStyles();
  const palette = useProfilePalette(color);
  const playback = usePlayback();
  const previewPositionMs = useItemPositionMs(PREVIEW_ITEM_ID);
  const [audio, setAudio] = useState(initialAudio);
  const [trackWidth, setTrackWidth] = useState(1);
  const { durationMs } = audio;
  const { startMs, endMs } = getPlaybackRange(audio);
  const getX = (positionMs: number): number =>
    HANDLE_OUTSET + (positionMs / durationMs) * trackWidth;

  function changeAudio(nextAudio: Recording): void {
    if (playback.store.getState().item) playback.stop();
    setAudio(nextAudio);
  }

  const getEdgeProps = (edge: TrimEdge): ComponentProps<typeof TrimStepper> => ({
    edge,
    positionMs: edge === 'start' ? startMs : endMs,
    onMove: (positionMs) => changeAudio(moveTrimEdge(audio, edge, positionMs)),
  });
  const trackProps = { durationMs, trackWidth, palette };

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
        <TrimHandle {...getEdgeProps('start')} {...trackProps} />
        <TrimHandle {...getEdgeProps('end')} {...trackProps} />
      </WaveformBand>
      <View style={styles.steppers}>
        <TrimStepper {...getEdgeProps('start')} />
        <TrimStepper {...getEdgeProps('end')} />
      </View>
      <AppText variant="secondary" color="textMuted" isCentered>
        Drag the handles around the word. The whole recording is kept, so you can undo this later.
      </AppText>
      <PreviewControls
        item={{ id: PREVIEW_ITEM_ID, audio }}
        color={color}
        label="the trimmed recording"
        secondaryAction={{
          label: 'Reset',
          isDisabled: hasSameTrim(audio, resetTrim(audio)),
          onPress: () => changeAudio(resetTrim(audio)),
        }}
        primaryAction={{ label: 'Done', onPress: () => onDone(audio) }}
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
  steppers: { flexDirection: 'row', flexWrap: 'wrap' },
}));
