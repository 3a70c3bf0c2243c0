/** `light` accompanies play, `medium` record and `success` save. */
export type HapticFeedback = 'light' | 'medium' | 'success';

export interface Haptics {
  play(feedback: HapticFeedback): void;
}
