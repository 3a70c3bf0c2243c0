import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useApplication';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useLibrarySources, useStorePhoto } from '@/hooks/usePhotos';
import { radii, spacing } from '@/theme';

import { Button } from '../Button';
import { describeError } from '../describeError';
import { Notice } from '../Notice';
import { RoundButton } from '../RoundButton';
import { showErrorToast } from '../toast';
import { CameraCapture } from './CameraCapture';
import { MediaImage } from './MediaImage';
import { PhotoModal } from './PhotoModal';

interface Props {
  /** A media id. A photo that no record comes to name is removed by the orphan cleanup. */
  value: string | null;
  onChange: (mediaId: string | null) => void;
  shape?: 'rectangle' | 'circle';
}

/** Takes, chooses or removes a form's photo. The form disables Save with `useIsStoringPhoto`. */
export function PhotoField({ value, onChange, shape = 'rectangle' }: Props): ReactNode {
  const { device } = useServices();
  const { isDenied, requestAccess } = useCameraAccess();
  const { pickPhoto, recoverPhoto } = useLibrarySources(usePathname());
  const store = useStorePhoto(onChange);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const isCircle = shape === 'circle';

  const recoverPendingPhoto = useEffectEvent(async () => {
    const uri = await recoverPhoto();
    if (uri) store.mutate(async () => uri);
  });
  useEffect(() => void recoverPendingPhoto().catch(showErrorToast), []);

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    store.reset();
    setIsCameraOpen(await requestAccess());
  }

  return (
    <View style={styles.field}>
      {value && (
        <View style={isCircle && styles.circleFrame}>
          <MediaImage mediaId={value} label="Photo" isLarge={!isCircle} style={styles[shape]} />
          <View style={isCircle ? styles.circleRemove : styles.remove}>
            <RoundButton
              icon="trash"
              label="Remove photo"
              variant="neutral"
              onPress={() => onChange(null)}
            />
          </View>
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          label="Take photo"
          icon="camera"
          variant="card"
          isDisabled={isDenied || store.isPending}
          onPress={() => void openCamera().catch(showErrorToast)}
          style={styles.button}
        />
        <Button
          label="Choose photo"
          icon="photo"
          variant="card"
          isBusy={store.isPending}
          onPress={() => store.mutate(pickPhoto)}
          style={styles.button}
        />
      </View>
      {store.error && (
        <Notice
          tone="error"
          message={describeError(
            store.error,
            'That photo couldn’t be opened. Try again, or choose another one.',
          )}
        />
      )}
      {isDenied && (
        <Notice
          icon="camera"
          message="Lellow isn’t allowed to use the camera. Turn it on in your phone’s settings, or choose a photo instead."
          action={{ label: 'Open settings', onPress: () => void device.openSettings() }}
        />
      )}
      {isCameraOpen && (
        <PhotoModal title="Camera" onClose={() => setIsCameraOpen(false)}>
          <CameraCapture
            onStored={(mediaId) => {
              onChange(mediaId);
              setIsCameraOpen(false);
            }}
          />
        </PhotoModal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.medium },
  rectangle: { width: '100%', aspectRatio: 16 / 10, borderRadius: radii.card },
  remove: { position: 'absolute', top: spacing.small, end: spacing.small },
  circleFrame: { alignSelf: 'center', paddingHorizontal: spacing.large },
  circle: { width: 120, height: 120, borderRadius: radii.round },
  circleRemove: { position: 'absolute', bottom: 0, end: 0 },
  // The buttons stack when their labels do not fit side by side.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  button: { flexGrow: 1, maxWidth: '100%' },
});
