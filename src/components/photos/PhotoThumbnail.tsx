import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../Touchable';
import { MediaImage } from './MediaImage';
import { PhotoModal } from './PhotoModal';

interface Props {
  mediaId: string;
  /** What the photo is, such as `Photo` or `Earlier photo`. */
  label: string;
  size: number;
}

/** A square photo that opens full screen. */
export function PhotoThumbnail({ mediaId, label, size }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={`View ${label.toLowerCase()}`} onPress={() => setIsOpen(true)}>
        <MediaImage
          mediaId={mediaId}
          style={{ width: size, height: size, borderRadius: size / 6 }}
        />
      </Touchable>
      {isOpen && (
        <PhotoModal title={label} onClose={() => setIsOpen(false)}>
          <MediaImage
            mediaId={mediaId}
            label={label}
            isLarge
            contentFit="contain"
            style={styles.photo}
          />
        </PhotoModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, backgroundColor: 'transparent' } });
