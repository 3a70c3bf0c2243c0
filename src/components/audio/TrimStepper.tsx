import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TRIM_STEP_MS, type TrimEdge } from '@/audio/trimRange';
import { formatPrecisePosition } from '@/domain/formatting';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export const TRIM_EDGE_LABELS: Record<TrimEdge, string> = { start: 'Start', end: 'End' };

interface Props {
  edge: TrimEdge;
  positionMs: number;
  onMove: (positionMs: number) => void;
}

/** Fine adjustment: in a 60 s recording, one point of dragging is 200 ms. */
export function TrimStepper({ edge, positionMs, onMove }: Props): ReactNode {
  const label = TRIM_EDGE_LABELS[edge];
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="subtract"
        label={`${label} earlier`}
        onPress={() => onMove(positionMs - TRIM_STEP_MS)}
      />
      <View aria-hidden>
        <AppText variant="caption" color="textMuted" isCentered>
          {label}
        </AppText>
        <AppText variant="bodyStrong" isTabular isCentered>
          {formatPrecisePosition(positionMs)}
        </AppText>
      </View>
      <IconButton
        icon="add"
        label={`${label} later`}
        onPress={() => onMove(positionMs + TRIM_STEP_MS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
