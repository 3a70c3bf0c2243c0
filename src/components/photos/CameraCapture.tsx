import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useApplication';
import { useStorePhoto } from '@/hooks/usePhotos';
import type { CameraFacing, ViewfinderHandle } from '@/services/camera/Camera';
import { contentColumn, createStyles, DISABLED_OPACITY, radii, sizes, spacing } from '@/theme';

import { Button } from '../Button';
import { describeError } from '../describeError';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { RoundButton } from '../RoundButton';
import { Touchable } from '../Touchable';

const FLIP_BUTTON_SIZE = 52;

interface LayoutProps {
  preview: ReactNode;
  errorMessage: string | null;
  children: ReactNode;
}

function CaptureLayout({ preview, errorMessage, children }: LayoutProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={styles.stage}>
        <View style={styles.preview}>{preview}</View>
      </View>
      {errorMessage && (
        <View style={styles.error}>
          <Notice tone="error" message={errorMessage} />
        </View>
      )}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

interface LiveViewProps {
  facing: CameraFacing;
  onFlip: () => void;
  onCapture: (uri: string) => void;
}

function LiveView({ facing, onFlip, onCapture }: LiveViewProps): ReactNode {
  const styles = useStyles();
  const { camera, haptics } = useServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  // The view can report that it is ready after it has reported a failure.
  const markReady = useCallback(
    () => setStatus((current) => (current === 'failed' ? current : 'ready')),
    [],
  );
  const markFailed = useCallback(() => setStatus('failed'), []);
  const capture = useMutation({
    async mutationFn() {
      haptics.play('light');
      const uri = await viewfinderRef.current?.capturePhoto();
      if (uri) onCapture(uri);
    },
  });
  const canCapture = status === 'ready' && !capture.isPending;

  const preview =
    status === 'failed' ? (
      <EmptyState
        icon="camera"
        title="The camera didn’t start"
        message="Try the other camera, or close this and choose a photo instead."
      />
    ) : (
      <camera.Viewfinder
        ref={viewfinderRef}
        facing={facing}
        onReady={markReady}
        onError={markFailed}
      />
    );
  return (
    <CaptureLayout
      preview={preview}
      errorMessage={
        capture.error && describeError(capture.error, 'The photo wasn’t taken. Please try again.')
      }
    >
      <View style={styles.flipSpacer} />
      <Touchable
        aria-label="Shutter"
        disabled={!canCapture}
        onPress={() => capture.mutate()}
        style={[styles.shutter, !canCapture && styles.disabled]}
      >
        <View style={styles.shutterDisc} />
      </Touchable>
      <RoundButton
        icon="flipCamera"
        label={facing === 'back' ? 'Switch to front camera' : 'Switch to back camera'}
        variant="neutral"
        size={FLIP_BUTTON_SIZE}
        isDisabled={capture.isPending}
        onPress={() => {
          setStatus('starting');
          onFlip();
        }}
      />
    </CaptureLayout>
  );
}

interface PhotoReviewProps {
  uri: string;
  onRetake: () => void;
  onStored: (mediaId: string) => void;
}

/** Stays open when storing fails, so that the photo can still be used. */
function PhotoReview({ uri, onRetake, onStored }: PhotoReviewProps): ReactNode {
  const styles = useStyles();
  const store = useStorePhoto(onStored);
  return (
    <CaptureLayout
      preview={
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel="The photo you took"
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      }
      errorMessage={store.error && describeError(store.error)}
    >
      <Button
        label="Retake"
        variant="secondary"
        isDisabled={store.isPending}
        onPress={onRetake}
        style={styles.choice}
      />
      <Button
        label="Use photo"
        isBusy={store.isPending}
        onPress={() => store.mutate(async () => uri)}
        style={styles.choice}
      />
    </CaptureLayout>
  );
}

/** The content of the camera's `PhotoModal`. It requires the camera permission. */
export function CameraCapture({ onStored }: Pick<PhotoReviewProps, 'onStored'>): ReactNode {
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [capturedUri, setCapturedUri] = useState<string | null>(null);
  if (capturedUri) {
    return (
      <PhotoReview uri={capturedUri} onRetake={() => setCapturedUri(null)} onStored={onStored} />
    );
  }
  return (
    <LiveView
      facing={facing}
      onFlip={() => setFacing(facing === 'back' ? 'front' : 'back')}
      onCapture={setCapturedUri}
    />
  );
}

const useStyles = createStyles((colors) => ({
  column: { ...contentColumn, flex: 1 },
  stage: { flex: 1, justifyContent: 'center' },
  // The shape of a phone's sensor, so that the preview shows what the photo will hold.
  preview: {
    width: '100%',
    maxHeight: '100%',
    aspectRatio: 3 / 4,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.cardBackground,
  },
  error: { paddingTop: spacing.medium, paddingHorizontal: spacing.large },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: spacing.medium,
    minHeight: sizes.recordButton + 2 * spacing.large,
    padding: spacing.large,
  },
  flipSpacer: { width: FLIP_BUTTON_SIZE },
  shutter: {
    width: sizes.recordButton,
    height: sizes.recordButton,
    padding: spacing.tiny,
    borderWidth: 3,
    borderRadius: radii.round,
    borderColor: colors.textPrimary,
  },
  shutterDisc: { flex: 1, borderRadius: radii.round, backgroundColor: colors.textPrimary },
  disabled: { opacity: DISABLED_OPACITY },
  choice: { flex: 1 },
}));
