import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Button } from '@/components/Button';
import { NoteCard } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { useIsOnline } from '@/lib/connection';
import { useCommon } from '@/lib/strings';
import { LimitNotice, useMayTranslate } from '@/modules/entitlement';
import { usePacks } from '@/modules/packs';
import type { Problem } from '@/modules/translation';
import { languageName } from '@/schemas/languages';
import { t, useT } from '../strings';

export function problemMessage(problem: Exclude<Problem, { kind: 'limit' }>): string {
  if (problem.kind === 'unclear') return t('unclear');
  if ('lang' in problem) {
    const lack = usePacks.getState().ready[problem.lang] ? 'oneWayPack' : 'needsConnection';
    const key = problem.kind === 'needs-pack' ? 'download' : lack;
    return t(key, { language: languageName(problem.lang) });
  }
  return problem.message ?? t('failed');
}

/** Calls `retry` when what stood in the way has gone: the limit, or the lost connection. */
function useRetryWhenCleared({ kind }: Problem, retry: () => void) {
  const mayTranslate = useMayTranslate();
  const online = useIsOnline();
  const away = !useIsFocused();
  const blocked = kind === 'limit' ? !mayTranslate : !online;
  useWhenOver(blocked, retry);
  // Coming back from the packs screen is worth another try even with no connection.
  useWhenOver(away, () => kind === 'needs-pack' && retry());
}

function useWhenOver(active: boolean, then: () => void) {
  const wasActive = useRef(active);
  const onOver = useEffectEvent(then);
  useEffect(() => {
    if (wasActive.current && !active) onOver();
    wasActive.current = active;
  }, [active]);
}

/** Says why there is no result, and calls `onRetry` by itself after a purchase or a download. */
export function ProblemNotice({ problem, onRetry }: { problem: Problem; onRetry: () => void }) {
  const t = useT();
  const common = useCommon();
  useRetryWhenCleared(problem, onRetry);

  if (problem.kind === 'limit') return <LimitNotice />;
  const message = problemMessage(problem);
  if (problem.kind === 'needs-pack') {
    return (
      <NoteCard role="alert" icon="wifi-off" title={t('noConnection')} testID="problem">
        <Button
          compact
          kind="tinted"
          icon="download"
          label={message}
          onPress={() => router.push('/packs')}
          testID="download-pack-prompt"
        />
      </NoteCard>
    );
  }
  const retriable = problem.kind === 'failed' || problem.kind === 'needs-connection';
  return (
    <NoteCard
      role="alert"
      icon="alert-circle"
      tone={problem.kind === 'unclear' ? 'link' : 'danger'}
      title={message}
      testID="problem"
    >
      {retriable && (
        <Button compact kind="tinted" label={common('retry')} onPress={onRetry} testID="retry" />
      )}
    </NoteCard>
  );
}

export function PreparingNotice({ progress }: { progress: number }) {
  const title = useT()('preparing');
  return (
    <NoteCard icon="download-cloud" title={title} testID="preparing">
      <ProgressBar progress={progress} label={title} />
    </NoteCard>
  );
}
