import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import * as z from 'zod';
import { Button } from '@/components/Button';
import { NoteCard } from '@/components/Card';
import { Field } from '@/components/Field';
import { ApiError } from '@/lib/api';
import { useCommon } from '@/lib/strings';
import { space } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import {
  MIN_PASSWORD_CHARS,
  signInSchema,
  signUpSchema,
  type Credentials,
  type ProviderToken,
} from '@/schemas/account';
import { enter, useAccount, type Entry } from '../logic/account';
import { useT } from '../strings';
import { AppleButton } from './AppleButton';

type Errors = Partial<Record<keyof Credentials | 'form', string>>;

/** Sends a proof. A refusal is shown in the form; no answer gives a toast with Retry. */
function useEntry(onDone: () => void) {
  const t = useT();
  const common = useCommon();
  const [errors, setErrors] = useState<Errors>({});
  const [busy, setBusy] = useState(false);
  const hideRetry = useRef<() => void>(undefined);
  const shown = useRef(true);
  useEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);

  async function send(entry: Entry, proof: Credentials | ProviderToken) {
    hideRetry.current?.();
    setErrors({});
    setBusy(true);
    try {
      await enter(entry, proof);
      showToast(t('signedIn'));
      // The user may have skipped or gone back while waiting.
      if (shown.current) onDone();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const retry = { label: common('retry'), onPress: () => void send(entry, proof) };
      if (error.unanswered) hideRetry.current = showToast(error.message, retry);
      else setErrors({ form: error.message });
    } finally {
      setBusy(false);
    }
  }
  return { errors, setErrors, busy, send };
}

export function SignInForm({ onDone }: { onDone: () => void }) {
  const t = useT();
  const { errors, setErrors, busy, send } = useEntry(onDone);
  const [creating, setCreating] = useState(false);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [revealed, setRevealed] = useState(false);
  const passwordField = useRef<TextInput>(null);
  const withApple = useAccount().providers.includes('apple') && Platform.OS === 'ios';

  function submit() {
    if (busy) return;
    const checked = (creating ? signUpSchema : signInSchema).safeParse({ email, password });
    if (checked.success) return void send(creating ? 'signup' : 'signin', checked.data);
    const { fieldErrors } = z.flattenError(checked.error);
    setErrors({ email: fieldErrors.email?.[0], password: fieldErrors.password?.[0] });
  }

  const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <View style={styles.form}>
      <Field
        {...verbatim}
        label={t('email')}
        value={email}
        onChangeText={setEmail}
        error={errors.email}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => passwordField.current?.focus()}
        testID="signin-email"
      />
      <View>
        <Field
          {...verbatim}
          ref={passwordField}
          label={t('password')}
          value={password}
          onChangeText={setPassword}
          error={errors.password}
          hint={creating ? t('passwordHint', { min: MIN_PASSWORD_CHARS }) : undefined}
          secureTextEntry={!revealed}
          autoComplete={creating ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          onSubmitEditing={submit}
          testID="signin-password"
        />
        <Button
          compact
          kind="quiet"
          icon={revealed ? 'eye-off' : 'eye'}
          label={t(revealed ? 'hidePassword' : 'showPassword')}
          onPress={() => setRevealed(!revealed)}
          style={styles.reveal}
        />
      </View>
      {errors.form && (
        <NoteCard role="alert" icon="alert-circle" tone="danger" title={errors.form} />
      )}
      <Button
        label={t(creating ? 'signUp' : 'signIn')}
        busy={busy}
        onPress={submit}
        testID="signin-submit"
      />
      {withApple && (
        <AppleButton
          onToken={(token) => void send('signin', token)}
          onFailure={() => setErrors({ form: t('appleFailed') })}
        />
      )}
      <Button
        compact
        kind="plain"
        label={t(creating ? 'toSignIn' : 'toSignUp')}
        onPress={() => {
          setCreating(!creating);
          setErrors({});
        }}
        testID="signin-switch"
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md }, reveal: { alignSelf: 'flex-end' } });
