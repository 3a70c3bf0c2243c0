import type { ViewProps } from 'react-native';

interface SliderOptions {
  label: string;
  /** The native accessibility values are integers. */
  value: number;
  maxValue: number;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

/** Returns the props that let a screen reader adjust a draggable view. */
export function createSliderProps(options: SliderOptions): ViewProps {
  return {
    accessible: true,
    // iOS gives `role: 'slider'` no adjustable trait, so VoiceOver could not change the value.
    accessibilityRole: 'adjustable',
    'aria-label': options.label,
    'aria-valuemin': 0,
    'aria-valuemax': options.maxValue,
    'aria-valuenow': options.value,
    'aria-valuetext': options.valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      options.onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
