import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { Screen } from '@/components/Screen';
import { common } from '@/lib/strings';
import { showToast } from '@/lib/toast';
import { AdBanner } from '@/modules/ads';
import { RemainingBadge } from '@/modules/entitlement';
import { RecentTranslations } from '@/modules/history';
import { LanguageBar } from '@/modules/languages';
import { PreparingNotice, problemMessage, ProblemNotice, ResultCard } from '@/modules/results';
import { useSettings } from '@/state/settings';
import { changePair, leaveResult, swapPair, translateAgain, useTyping } from '../logic/typing';
import { useT } from '../strings';
import { InputCard } from './InputCard';

function Output() {
  const { result, problem, working, preparing } = useTyping();
  useEffect(() => {
    if (problem?.kind !== 'failed') return;
    return showToast(problemMessage(problem), { label: common('retry'), onPress: translateAgain });
  }, [problem]);

  if (problem) return <ProblemNotice problem={problem} onRetry={translateAgain} />;
  if (preparing !== null) return <PreparingNotice progress={preparing} />;
  if (!result) return null;
  return (
    <ResultCard
      phrase={result}
      historyId={result.historyId}
      offline={result.engine === 'offline'}
      outdated={working}
      testID="translate-output"
    />
  );
}

export function TranslateScreen() {
  const t = useT();
  const { sourceLang, targetLang } = useSettings();
  const shownId = useTyping(({ result }) => result?.historyId);
  useFocusEffect(useCallback(() => leaveResult, []));
  return (
    <Screen tab title={t('title')} actions={<RemainingBadge />} footer={<AdBanner />}>
      <LanguageBar
        source={sourceLang}
        target={targetLang}
        onChange={changePair}
        onSwap={swapPair}
      />
      <InputCard />
      <Output />
      <RecentTranslations exceptId={shownId} />
    </Screen>
  );
}
