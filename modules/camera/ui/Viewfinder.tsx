import { CameraView, useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { tapFeedback } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import { useCommon } from '@/lib/strings';
import { openSystemSettings } from '@/lib/system-settings';
import { radius, space, themedStyles } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import { LimitNotice, useMayTranslate } from '@/modules/entitlement';
import { languageName } from '@/schemas/languages';
import { useCatalogue } from '@/state/catalogue';
import { useCameraPair } from '../data/camera-pair';
import { deviceReader } from '../data/device-reader';
import { clamp } from '../logic/geometry';
import { JPEG_QUALITY } from '../logic/photo';
import { useT } from '../strings';
import { CameraFrame } from './CameraFrame';

/** expo-camera's zoom runs from 0 to 1; doubling the fingers' spread moves it this far. */
const ZOOM_PER_DOUBLING = 0.15;

/** expo-camera mirrors a webcam as for a selfie, which makes print unreadable. */
const UNMIRRORED = 'video { transform: none !important }';

/** Asks once, and looks again whenever the user may have been to Settings. */
function useCameraAccess(): 'unknown' | 'granted' | 'denied' {
  const [permission, request, refresh] = useCameraPermissions();
  const [asked, setAsked] = useState(false);
  useEffect(() => {
    const settle = () => setAsked(true);
    request().then(settle, settle);
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'active') refresh().catch(settle);
    });
    return () => watching.remove();
  }, [request, refresh]);
  return permission?.granted ? 'granted' : asked ? 'denied' : 'unknown';
}

/** Says, before any photo is taken, who will read it. */
function useReadingNote(): string {
  const t = useT();
  const { source } = useCameraPair();
  const listed = useCatalogue(({ languages }) => languages?.find(({ code }) => code === source));
  if (deviceReader?.reads(source)) return t('aim');
  const language = languageName(source);
  if (listed?.supportsOcr === false) return t('unreadableLanguage', { language });
  return deviceReader
    ? t('needsBackendSoon', { language })
    : `${t('browserReads')} ${t('dropHere')}`;
}

export function Viewfinder({
  onPhoto,
  onGallery,
}: {
  onPhoto: (uri: string) => void;
  onGallery: () => void;
}) {
  const t = useT();
  const common = useCommon();
  const styles = useStyles();
  const access = useCameraAccess();
  const focused = useIsFocused();
  const note = useReadingNote();
  const limitWarning = !useMayTranslate() && <LimitNotice />;
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'capturing' | 'broken'>('starting');
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState(0);

  async function capture() {
    tapFeedback();
    setState('capturing');
    const picture = await camera.current
      ?.takePictureAsync({ quality: JPEG_QUALITY, imageType: 'jpg' })
      .catch(() => undefined);
    setState('ready');
    if (picture) onPhoto(picture.uri);
    else showToast(t('captureFailed'));
  }

  if (access === 'denied' || state === 'broken') {
    const denied = access === 'denied';
    return (
      <CameraFrame onBack={goBack}>
        <View style={styles.plainPage}>
          <EmptyState
            icon="camera-off"
            title={t(denied ? 'deniedTitle' : 'noCameraTitle')}
            body={t(denied ? 'deniedBody' : 'noCameraBody')}
            testID="camera-unavailable"
          >
            {denied ? (
              <Button label={common('openSettings')} onPress={openSystemSettings} />
            ) : (
              <Button label={common('retry')} onPress={() => setState('starting')} />
            )}
            <Button
              kind="tinted"
              icon="image"
              label={t('gallery')}
              onPress={onGallery}
              testID="camera-gallery"
            />
            {limitWarning}
            {note !== t('aim') && (
              <Text variant="small" color="secondary" centered>
                {note}
              </Text>
            )}
          </EmptyState>
        </View>
      </CameraFrame>
    );
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setZoom((now) => clamp(now + ZOOM_PER_DOUBLING * Math.log2(scaleChange), 0, 1)),
    );

  const preview = access === 'granted' && focused && (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {Platform.OS === 'web' && <style>{UNMIRRORED}</style>}
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={torch}
          zoom={zoom}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setState('ready')}
          onMountError={() => setState('broken')}
          style={styles.preview}
        />
      </View>
    </GestureDetector>
  );

  const controls = (
    <>
      {limitWarning}
      <Text variant="small" color="white" centered style={styles.note} testID="reading-note">
        {note}
      </Text>
      <View style={styles.controls}>
        <IconButton
          icon="image"
          size={24}
          round
          kind="quietOnGradient"
          label={t('gallery')}
          onPress={onGallery}
          style={styles.side}
          testID="camera-gallery"
        />
        <Touchable
          aria-label={t('shutter')}
          disabled={state !== 'ready'}
          onPress={() => void capture()}
          style={styles.shutter}
          testID="camera-shutter"
        >
          <View style={styles.shutterDisc} />
        </Touchable>
        <IconButton
          icon={torch ? 'zap' : 'zap-off'}
          size={24}
          round
          kind="quietOnGradient"
          role="switch"
          aria-checked={torch}
          label={t('torch')}
          onPress={() => setTorch(!torch)}
          style={[styles.side, torch && styles.lit]}
          testID="camera-torch"
        />
      </View>
    </>
  );
  return <CameraFrame onBack={goBack} backdrop={preview} footer={controls} />;
}

const useStyles = themedStyles((colors) => ({
  plainPage: { flex: 1, backgroundColor: colors.page },
  preview: { flex: 1 },
  note: {
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.medium,
    backgroundColor: colors.camera,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: space.lg,
  },
  side: { width: 56, height: 56, backgroundColor: colors.scrim },
  lit: { backgroundColor: colors.action },
  shutter: {
    width: 80,
    height: 80,
    padding: space.xs,
    borderRadius: radius.full,
    borderWidth: 4,
    borderColor: colors.white,
    backgroundColor: colors.scrim,
  },
  shutterDisc: { flex: 1, borderRadius: radius.full, backgroundColor: colors.white },
}));
