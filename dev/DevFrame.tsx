import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { useApplication } from '@/hooks/useApplication';
import { createStyles } from '@/theme';

import { createDevControls } from './createDevControls';
import { ControlPanel } from './panel/ControlPanel';

const SIDE_PANEL_MIN_WINDOW_WIDTH = 900;

// Browser tests set this, so that the app fills the window.
const isPanelHidden = Platform.OS === 'web' && localStorage.getItem('dev.isPanelHidden') === 'true';

/** Puts the control panel beside the app, or below it in a narrow window, and never over it. */
export function DevFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const application = useApplication();
  const controls = useMemo(() => createDevControls(application), [application]);
  const isBeside = useWindowDimensions().width >= SIDE_PANEL_MIN_WINDOW_WIDTH;
  const [isExpanded, setIsExpanded] = useState(false);

  useEffect(() => {
    globalThis.devControls = controls;
  }, [controls]);

  if (isPanelHidden) return children;
  return (
    <View style={[styles.fill, isBeside && styles.row]}>
      <View style={styles.fill}>{children}</View>
      <View style={isBeside ? styles.sidePanel : [styles.bottomPanel, isExpanded && styles.fill]}>
        {!isBeside && (
          <Button
            label={isExpanded ? 'Hide dev controls' : 'Dev controls'}
            variant="plain"
            size="small"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {(isBeside || isExpanded) && <ControlPanel controls={controls} />}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => {
  const panel = { backgroundColor: colors.groupedBackground, borderColor: colors.dividerColor };
  return {
    fill: { flex: 1, overflow: 'hidden' },
    row: { flexDirection: 'row' },
    sidePanel: { ...panel, width: 360, borderLeftWidth: 1 },
    bottomPanel: {
      ...panel,
      borderTopWidth: 1,
      paddingBottom: initialWindowMetrics?.insets.bottom,
    },
  };
});
