import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/domain/types';
import { radii, useProfilePalette } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { MediaImage } from './photos/MediaImage';

interface Props {
  profile: Pick<Profile, 'name' | 'color' | 'avatarMediaId'>;
  size?: number;
}

// One character with its combining marks and any emoji joined to it.
const FIRST_GRAPHEME = /^.(?:\p{M}|[\u{1F1E6}-\u{1F1FF}\u{1F3FB}-\u{1F3FF}]|\u200d.)*/u;

export function Avatar({ profile, size = 60 }: Props): ReactNode {
  const palette = useProfilePalette(profile.color);
  const initial = FIRST_GRAPHEME.exec(profile.name.trim())?.[0].toUpperCase();
  if (profile.avatarMediaId) {
    return (
      <MediaImage
        mediaId={profile.avatarMediaId}
        style={[styles.circle, { width: size, height: size }]}
      />
    );
  }
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: palette.tint }]}
    >
      {initial ? (
        <AppText
          variant="childSmall"
          allowFontScaling={false}
          style={{ color: palette.text, fontSize: size * 0.44, lineHeight: size * 0.6 }}
        >
          {initial}
        </AppText>
      ) : (
        <Icon name="child" size={size / 2} tintColor={palette.text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
