import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { goBack } from '@/lib/navigation';
import { useT } from '../strings';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const t = useT();
  return (
    <Screen title={t('account')}>
      <Text color="secondary">{t('why')}</Text>
      <SignInForm onDone={goBack} />
    </Screen>
  );
}
