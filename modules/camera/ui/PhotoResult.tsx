import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ConfirmSheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCommon } from '@/lib/strings';
import { space, themedStyles } from '@/lib/theme';
import { MAX_IMAGE_PIXELS } from '@/schemas/recognition';
import { useCameraPair } from '../data/camera-pair';
import { entriesOf } from '../logic/entries';
import { MAX_FILE_BYTES } from '../logic/image-file';
import { WHOLE } from '../logic/photo';
import type { PhotoSession } from '../logic/photo-session';
import { useT } from '../strings';
import { AllTextSheet } from './AllTextSheet';
import { BlockSheet } from './BlockSheet';
import { CameraFrame } from './CameraFrame';
import { PhotoCanvas } from './PhotoCanvas';
import { PhotoNotices } from './PhotoNotices';
import { Toolbar, type Tool } from './Toolbar';

const LIMITS = { megabytes: MAX_FILE_BYTES / 1e6, megapixels: MAX_IMAGE_PIXELS / 1e6 };

interface PhotoResultProps {
  session: PhotoSession;
  onClose: () => void;
  onGallery: () => void;
}

export function PhotoResult({ session, onClose, onGallery }: PhotoResultProps) {
  const t = useT();
  const common = useCommon();
  const styles = useStyles();
  const pair = useCameraPair();
  const state = useStore(session.store);
  const entries = useMemo(() => entriesOf(state), [state]);
  const [mode, setMode] = useState<'reading' | 'cropping' | 'allText' | 'consent'>('reading');
  const [showsOriginal, setShowsOriginal] = useState(false);
  const [part, setPart] = useState(WHOLE);
  const [selectedId, select] = useState<string>();
  const { photo, slots, trouble, result } = state;

  if (trouble?.kind === 'bad-file') {
    return (
      <CameraFrame onBack={onClose}>
        <View style={styles.plainPage}>
          <EmptyState
            icon="alert-triangle"
            tone="amber"
            title={t('badFile')}
            body={t(`fault.${trouble.fault}`, LIMITS)}
            testID="bad-file"
          >
            <Button
              icon="image"
              label={t('tryAnother')}
              onPress={onGallery}
              testID="camera-gallery"
            />
          </EmptyState>
        </View>
      </CameraFrame>
    );
  }

  const backToReading = () => setMode('reading');
  function finishCrop(reframe?: () => Promise<void>) {
    void reframe?.();
    setPart(WHOLE);
    backToReading();
  }

  const cropControls = (
    <>
      <Text variant="small" color="white" centered>
        {t('cropHint')}
      </Text>
      <Button
        label={t('cropDone')}
        onPress={() => finishCrop(() => session.crop(part))}
        testID="crop-done"
      />
      <View style={styles.choices}>
        <Button
          compact
          kind="quietOnGradient"
          label={common('cancel')}
          onPress={() => finishCrop()}
        />
        {state.cropped && (
          <Button
            compact
            kind="quietOnGradient"
            label={t('wholePhoto')}
            onPress={() => finishCrop(session.uncrop)}
          />
        )}
      </View>
    </>
  );

  const tools: Tool[] = [
    { icon: 'camera', label: t('newPhoto'), onPress: onClose, testID: 'new-photo' },
    {
      icon: 'rotate-cw',
      label: t('rotate'),
      onPress: () => void session.rotate(),
      disabled: !photo,
      testID: 'photo-rotate',
    },
    {
      icon: 'crop',
      label: t('crop'),
      onPress: () => setMode('cropping'),
      disabled: !photo,
      testID: 'photo-crop',
    },
    {
      icon: 'eye',
      label: t(showsOriginal ? 'translation' : 'original'),
      onPress: () => setShowsOriginal(!showsOriginal),
      active: showsOriginal,
      disabled: entries.length === 0,
      testID: 'show-original',
    },
    {
      icon: 'list',
      label: t('showAllText'),
      onPress: () => setMode('allText'),
      disabled: entries.length === 0,
      testID: 'show-all-text',
    },
  ];
  const readingControls = (
    <>
      <PhotoNotices
        {...{ session, state, entries, pair }}
        onCancel={session.hasShownTranslation ? () => void session.stop() : onClose}
        onSecondReading={state.readByBackend ? undefined : () => setMode('consent')}
      />
      <Toolbar tools={tools} />
    </>
  );

  const selected = entries.find(({ block }) => block.id === selectedId);
  const languages = {
    sourceLang: result?.sourceLang ?? pair.source,
    targetLang: pair.target,
    basic: result?.basic,
  };
  const { historyId } = session.operation;
  return (
    <CameraFrame
      onBack={onClose}
      detected={result?.detectedLang}
      footer={mode === 'cropping' ? cropControls : readingControls}
    >
      {photo && (
        <PhotoCanvas
          {...{ photo, entries, slots, showsOriginal, selectedId }}
          lang={pair.target}
          stillReading={state.stage === 'reading'}
          onOpen={select}
          crop={mode === 'cropping' ? { part, onChange: setPart } : undefined}
        />
      )}
      {mode === 'allText' && !selected && (
        <AllTextSheet
          {...{ entries, languages, historyId }}
          onOpen={select}
          onClose={backToReading}
        />
      )}
      {selected && (
        <BlockSheet
          entry={selected}
          {...{ languages, historyId }}
          onCorrect={(text) => void session.correct(selected.block.id, text)}
          onRetry={() => void session.resume()}
          onClose={() => select(undefined)}
        />
      )}
      {mode === 'consent' && (
        <ConfirmSheet
          title={t('consentTitle')}
          body={t('consentBody')}
          confirmLabel={t('send')}
          destructive={false}
          onConfirm={() => void session.readOnBackend()}
          onClose={backToReading}
        />
      )}
    </CameraFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  plainPage: { flex: 1, backgroundColor: colors.page },
  choices: { flexDirection: 'row', justifyContent: 'center', gap: space.lg },
}));
