import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { MIN_TAKE_DURATION_MS, type RecordingController } from '@/audio/recordingController';
import { formatPrecisePosition } from '@/domain/formatting';
import { MAX_RECORDING_DURATION_MS } from '@/domain/limits';
import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { TALL_WAVEFORM_HEIGHT, WaveformBand } from './WaveformBand';
import { WaveformBars } from './WaveformBars';

const COUNTDOWN_SECOND_COUNT = 10;

interface Props {
  controller: RecordingController;
}

/** The only component that re-renders with each metered level. */
function LiveMeter({ controller }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { levels, durationMs } = useStore(controller.store);
  const remainingSeconds = Math.ceil((MAX_RECORDING_DURATION_MS - durationMs) / 1000);
  const isCountingDown = remainingSeconds <= COUNTDOWN_SECOND_COUNT;
  return (
    <>
      <WaveformBand>
        <WaveformBars
          isLive
          levels={levels}
          tintColor={colors.recordingColor}
          height={TALL_WAVEFORM_HEIGHT}
        />
      </WaveformBand>
      <View style={styles.timer}>
        <AppText role="timer" variant="timer" isCentered>
          {formatPrecisePosition(durationMs)}
        </AppText>
        <AppText
          variant="secondary"
          color={isCountingDown ? 'errorColor' : 'textMuted'}
          isCentered
          isTabular
        >
          {isCountingDown ? `Stops in ${remainingSeconds} s` : 'Up to 1 minute'}
        </AppText>
      </View>
    </>
  );
}

/** The live waveform, the timer and the button that starts or stops a take. */
export function LiveRecorder({ controller }: Props): ReactNode {
  const styles = useStyles();
  const phase = useStore(controller.store, (state) => state.phase);
  const isIdle = phase === 'idle';
  // An earlier press is the second half of a double tap on the red button beneath.
  const canStop = useStore(
    controller.store,
    (state) => state.phase === 'recording' && state.durationMs >= MIN_TAKE_DURATION_MS,
  );
  return (
    <>
      <LiveMeter controller={controller} />
      <Touchable
        aria-label={isIdle ? 'Start recording' : 'Stop recording'}
        disabled={!isIdle && !canStop}
        onPress={() => (isIdle ? controller.start() : void controller.stop('stopped'))}
        style={styles.ring}
      >
        <View
          style={[isIdle ? styles.dot : styles.square, phase === 'starting' && styles.waiting]}
        />
      </Touchable>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  timer: { gap: spacing.tiny },
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.recordButton,
    height: sizes.recordButton,
    marginTop: spacing.tiny,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.inactiveColor,
  },
  dot: { width: 58, height: 58, borderRadius: radii.round, backgroundColor: colors.recordingColor },
  square: {
    width: 30,
    height: 30,
    borderRadius: radii.small,
    backgroundColor: colors.recordingColor,
  },
  waiting: { backgroundColor: colors.inactiveColor },
}));
