import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { contentColumn, createStyles, radii, spacing, TRANSITION_DURATION_MS } from '@/theme';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;
const DRAG_THRESHOLD = 10;
// `withTiming` skips to the end value when the system's Reduce Motion is on.
const TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface Props {
  label: string;
  /** Slides the panel out when it becomes false, then calls `onHidden`. */
  isOpen?: boolean;
  isFullHeight?: boolean;
  /** Limits dragging to the header, for content that scrolls. */
  isContentScrollable: boolean;
  /** Called for a swipe-down or a press on the backdrop. */
  onRequestClose: () => void;
  onHidden?: () => void;
  header: ReactNode;
  children: ReactNode;
}

/** The backdrop and the sliding, draggable surface of every sheet that the app draws itself. */
export function SheetPanel({
  label,
  isOpen = true,
  isFullHeight = false,
  isContentScrollable,
  onRequestClose,
  onHidden,
  header,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const panelHeight = useSharedValue(windowHeight);
  const handleHidden = useEffectEvent(() => onHidden?.());

  useEffect(() => {
    const notifyHidden = (): void => handleHidden();
    openFraction.set(
      withTiming(isOpen ? 1 : 0, TIMING, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(notifyHidden);
      }),
    );
  }, [isOpen, openFraction]);

  const createDragGesture = (): ReturnType<typeof Gesture.Pan> =>
    Gesture.Pan()
      .activeOffsetY(DRAG_THRESHOLD)
      .failOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ translationY }) => {
        'worklet';
        dragOffset.set(Math.max(0, translationY));
      })
      .onEnd(({ translationY, velocityY }) => {
        'worklet';
        // It always returns, because `onRequestClose` may keep the sheet open.
        dragOffset.set(withTiming(0, TIMING));
        if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
          scheduleOnRN(onRequestClose);
        }
      });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.small }]}>
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable tabIndex={-1} onPress={onRequestClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        style={[styles.panel, isFullHeight && styles.fullHeightPanel, panelStyle]}
      >
        <GestureDetector gesture={createDragGesture()}>
          <View collapsable={false} style={styles.header}>
            {header}
          </View>
        </GestureDetector>
        <GestureDetector
          gesture={createDragGesture().enabled(!isContentScrollable)}
          touchAction="pan-y"
          userSelect="auto"
        >
          <View
            collapsable={false}
            style={isFullHeight ? styles.fullHeightContent : styles.content}
          >
            {children}
          </View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  panel: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
    boxShadow: `0 0 0 1px ${colors.overlayEdgeColor}`,
  },
  fullHeightPanel: { flex: 1, backgroundColor: colors.formBackground },
  header: { zIndex: 1 },
  content: { flexShrink: 1 },
  fullHeightContent: { flex: 1 },
}));
