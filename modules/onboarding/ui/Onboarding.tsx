import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '@/components/Button';
import { openPaywall } from '@/lib/navigation';
import { useCommon } from '@/lib/strings';
import {
  gradient,
  MAX_CONTENT_WIDTH,
  radius,
  space,
  themedStyles,
  TOUCH_TARGET,
} from '@/lib/theme';
import { useIsPro } from '@/modules/entitlement';
import { useSettings } from '@/state/settings';
import { useT } from '../strings';
import { AccountStep, INTRO_CARDS, IntroStep, LanguageStep } from './Steps';

const LANGUAGE_STEP = INTRO_CARDS.length;
const ACCOUNT_STEP = LANGUAGE_STEP + 1;
const STEPS = ACCOUNT_STEP + 1;

function Onboarding() {
  const t = useT();
  const common = useCommon();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isPro = useIsPro();
  const [step, setStep] = useState(0);
  const card = INTRO_CARDS[step];

  // An effect, so that it sees the subscription of someone who has just signed in.
  useEffect(() => {
    if (step < STEPS) return;
    useSettings.setState({ onboarded: true });
    if (!isPro) openPaywall('onboarding');
  }, [step, isPro]);

  const next = () => setStep(step + 1);
  return (
    <LinearGradient colors={gradient} style={styles.fill}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            styles.page,
            { paddingTop: insets.top + space.sm, paddingBottom: insets.bottom + space.xl },
          ]}
        >
          <View style={styles.top}>
            {step > 0 && (
              <IconButton
                icon="arrow-left"
                kind="quietOnGradient"
                label={common('back')}
                onPress={() => setStep(step - 1)}
              />
            )}
            <View style={styles.fill}>
              {!card && (
                <View
                  role="progressbar"
                  aria-label={t('step', { step: step + 1, steps: STEPS })}
                  style={styles.track}
                >
                  <View
                    style={[styles.bar, { width: `${Math.min(100, ((step + 1) / STEPS) * 100)}%` }]}
                  />
                </View>
              )}
            </View>
            {step !== LANGUAGE_STEP && (
              <Button
                compact
                kind="quietOnGradient"
                label={t('skip')}
                onPress={card ? () => setStep(LANGUAGE_STEP) : next}
                testID={card ? 'onboarding-skip' : 'signin-skip'}
              />
            )}
          </View>
          {card && <IntroStep card={card} />}
          {step === LANGUAGE_STEP && <LanguageStep />}
          {step >= ACCOUNT_STEP && <AccountStep onDone={() => setStep(STEPS)} />}
          <Button
            kind="onGradient"
            label={t(step >= ACCOUNT_STEP ? 'notNow' : 'next')}
            onPress={next}
            testID="onboarding-next"
          />
        </View>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

/** Stands in for its children until the first launch has been completed. */
export function OnboardingGate({ children }: { children: ReactNode }) {
  return useSettings(({ onboarded }) => onboarded) ? children : <Onboarding />;
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  page: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
    gap: space.lg,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TOUCH_TARGET },
  track: { borderRadius: radius.full, backgroundColor: colors.trackOnGradient, overflow: 'hidden' },
  bar: { height: 4, backgroundColor: colors.white },
}));
