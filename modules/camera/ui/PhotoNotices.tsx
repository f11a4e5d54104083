import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { NoteCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { useCommon } from '@/lib/strings';
import { space, TOUCH_TARGET, useColors } from '@/lib/theme';
import { BasicNotice, PreparingNotice, ProblemNotice } from '@/modules/results';
import type { PairChoice } from '@/modules/translation';
import { languageName } from '@/schemas/languages';
import { MAX_PHOTO_CHARS } from '@/schemas/limits';
import type { Entry, Status } from '../logic/entries';
import type { PhotoSession } from '../logic/photo-session';
import type { PhotoState } from '../logic/photo-state';
import { hasTinyPrint } from '../logic/photo-text';
import { useT } from '../strings';

const QUOTED_CHARACTERS = 30;

interface NoticeProps {
  session: PhotoSession;
  state: PhotoState;
  entries: Entry[];
  pair: PairChoice;
  onCancel: () => void;
  /** Asks whether the photo may be sent; undefined once the backend is its reader. */
  onSecondReading?: () => void;
}

const withStatus = (entries: Entry[], wanted: Status) =>
  entries.filter(({ status }) => status === wanted);

function Progress({ state: { stage, preparing }, entries, onCancel }: NoticeProps) {
  const t = useT();
  const common = useCommon();
  const colors = useColors();
  useEffect(() => {
    if (stage === 'reading') AccessibilityInfo.announceForAccessibility(t(stage));
  }, [stage, t]);
  const total = entries.filter(({ block }) => block.kind === 'words').length;
  const done = total - withStatus(entries, 'waiting').length;
  return (
    <>
      {preparing !== undefined && <PreparingNotice progress={preparing} />}
      <View style={styles.line} testID="photo-progress">
        <ActivityIndicator color={colors.white} aria-hidden />
        <Text role="status" variant="small" weight="medium" color="white" style={styles.stage}>
          {t(stage ?? 'opening', { done, total })}
        </Text>
        <Button
          compact
          kind="quietOnGradient"
          label={common('cancel')}
          onPress={onCancel}
          testID="photo-cancel"
        />
      </View>
    </>
  );
}

function Summary({ session, state, entries, pair, onSecondReading }: NoticeProps) {
  const t = useT();
  const common = useCommon();
  const { photo, result } = state;
  const failed = withStatus(entries, 'failed').length;
  const [firstLeftOut] = withStatus(entries, 'leftOut');
  const summary = !result
    ? t('onlyFigures')
    : result.unchanged
      ? t('alreadyInTarget', { language: languageName(pair.target) })
      : t('readAs', { language: languageName(result.sourceLang) });
  useEffect(() => AccessibilityInfo.announceForAccessibility(summary), [summary]);
  return (
    <>
      {failed > 0 && (
        <NoteCard
          role="alert"
          icon="alert-triangle"
          tone="amber"
          title={t('failedBlocks', { count: failed })}
        >
          <Button
            compact
            kind="tinted"
            label={common('retry')}
            onPress={() => void session.resume()}
            testID="retry"
          />
        </NoteCard>
      )}
      {photo && hasTinyPrint(entries, photo) && (
        <NoteCard icon="zoom-in" tone="amber" testID="tiny-print" title={t('tinyPrint')} />
      )}
      {firstLeftOut && (
        <NoteCard
          icon="scissors"
          tone="amber"
          testID="left-out"
          title={t('leftOutBlocks', {
            limit: MAX_PHOTO_CHARS.toLocaleString(),
            start: [...firstLeftOut.block.text].slice(0, QUOTED_CHARACTERS).join(''),
          })}
        />
      )}
      <View style={[styles.line, styles.summary]}>
        <Text variant="small" color="white" centered testID="photo-summary">
          {summary}
        </Text>
        {result?.basic && (
          <View>
            <BasicNotice />
          </View>
        )}
        {onSecondReading && (
          <Button
            compact
            kind="quietOnGradient"
            icon="upload-cloud"
            label={t('secondReading')}
            onPress={onSecondReading}
            testID="second-reading"
          />
        )}
      </View>
    </>
  );
}

/** What is under way, what went wrong, or what there is to know about the result. */
export function PhotoNotices(props: NoticeProps) {
  const t = useT();
  const { session, state, onSecondReading } = props;
  const { stage, trouble } = state;
  if (stage) return <Progress {...props} />;
  if (!trouble) return <Summary {...props} />;
  const secondReading = onSecondReading && (
    <Button
      compact
      kind="tinted"
      icon="upload-cloud"
      label={t('readOnBackend')}
      onPress={onSecondReading}
      testID="second-reading"
    />
  );
  switch (trouble.kind) {
    case 'bad-file':
      return null;
    case 'no-text':
      return (
        <NoteCard role="alert" icon="search" title={t('noText')} testID="no-text">
          {secondReading}
        </NoteCard>
      );
    case 'needs-backend':
      return (
        <NoteCard
          role="alert"
          icon="upload-cloud"
          title={
            trouble.doubtful
              ? t('consentDoubt')
              : t('consentScript', { language: languageName(props.pair.source) })
          }
          testID="needs-backend"
        >
          <Text variant="small" color="secondary">
            {t('consentBody')}
          </Text>
          <Button
            compact
            label={t('send')}
            onPress={() => void session.readOnBackend()}
            testID="send-photo"
          />
          {trouble.doubtful && (
            <Button
              compact
              kind="plain"
              label={t('keepReading')}
              onPress={() => void session.acceptDoubtfulReading()}
            />
          )}
        </NoteCard>
      );
    default:
      return (
        <>
          <ProblemNotice problem={trouble} onRetry={() => void session.resume()} />
          {trouble.kind !== 'limit' && secondReading}
        </>
      );
  }
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.md,
    paddingLeft: space.sm,
  },
  stage: { flex: 1 },
  summary: { flexWrap: 'wrap', justifyContent: 'center', alignContent: 'center', paddingLeft: 0 },
});
