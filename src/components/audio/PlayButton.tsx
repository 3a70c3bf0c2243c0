import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PlaybackItem } from '@/audio/playbackController';
import type { ProfileColor } from '@/domain/types';
import { useIsItemPlaying, usePlayback } from '@/hooks/usePlayback';
import { useIsAwaitingDownload } from '@/hooks/useSync';
import { radii, sizes, useProfilePalette } from '@/theme';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  item: PlaybackItem;
  color: ProfileColor;
  /** Spoken after "Play" or "Pause". */
  label: string;
  /** A tinted button turns filled while it plays. */
  variant?: 'tinted' | 'filled';
  size?: number;
}

export function PlayButton(props: Props): ReactNode {
  const { item, color, label, variant = 'tinted', size = sizes.touchTarget } = props;
  const playback = usePlayback();
  const palette = useProfilePalette(color);
  const isPlaying = useIsItemPlaying(item.id);
  const isAwaitingDownload = useIsAwaitingDownload(item.audio.mediaId);
  const idleIcon = isAwaitingDownload ? 'cloudDownload' : 'play';
  const isFilled = isPlaying || variant === 'filled';
  const backgroundColor = isFilled ? palette.accent : palette.tint;
  return (
    <Touchable
      aria-label={`${isPlaying ? 'Pause' : 'Play'} ${label}${isAwaitingDownload ? ', on its way' : ''}`}
      onPress={() => playback.toggle(item)}
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon
        name={isPlaying ? 'pause' : idleIcon}
        size={size / 2}
        tintColor={isFilled ? palette.onAccent : palette.text}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
