import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePhotoUri } from '@/hooks/usePhotos';
import { useIsAwaitingDownload } from '@/hooks/useSync';
import { createStyles, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

const MISSING_PHOTO_MESSAGE = 'This photo isn’t on this phone.';
const INCOMING_PHOTO_MESSAGE = 'This photo is on its way.';

interface Props {
  mediaId: string;
  /** Without it the image is decorative. */
  label?: string;
  /** A large image has space to say that its file is missing. */
  isLarge?: boolean;
  contentFit?: 'cover' | 'contain';
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

export function MediaImage(props: Props): ReactNode {
  const { mediaId, label, isLarge = false, contentFit = 'cover', style } = props;
  const styles = useStyles();
  const { data: uri, isError } = usePhotoUri(mediaId);
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  const isMissing = isError || uri === null || uri === unreadableUri;
  const isAwaitingDownload = useIsAwaitingDownload(mediaId);
  const missingMessage = isAwaitingDownload ? INCOMING_PHOTO_MESSAGE : MISSING_PHOTO_MESSAGE;
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: 'img',
        'aria-label': isMissing ? missingMessage : label,
      } as const)
    : { 'aria-hidden': true };

  return (
    <View {...accessibilityProps} style={[styles.frame, style]}>
      {isMissing && (
        <Icon
          name={isAwaitingDownload ? 'cloudDownload' : 'photoMissing'}
          size={isLarge ? 36 : 24}
          color="textMuted"
        />
      )}
      {isMissing && isLarge && (
        <AppText variant="secondary" color="textMuted" isCentered>
          {missingMessage}
        </AppText>
      )}
      {uri && !isMissing && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit={contentFit}
          // A disk cache would keep a copy of the photo after it is deleted.
          cachePolicy="memory"
          recyclingKey={mediaId}
          onError={() => setUnreadableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    overflow: 'hidden',
    backgroundColor: colors.inputBackground,
  },
}));
