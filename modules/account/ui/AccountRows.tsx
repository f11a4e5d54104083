import { router } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row, RowGroup } from '@/components/Row';
import { ConfirmSheet } from '@/components/Sheet';
import { ApiError } from '@/lib/api';
import { useCommon } from '@/lib/strings';
import { showToast } from '@/lib/toast';
import { useEntitlement } from '@/modules/entitlement';
import { useSettings } from '@/state/settings';
import { deleteAccount, signOut, useAccount } from '../logic/account';
import { useT } from '../strings';

const EXITS = {
  signOut: { icon: 'log-out', run: signOut, done: 'signedOut', testID: 'sign-out' },
  delete: { icon: 'user-x', run: deleteAccount, done: 'deleted', testID: 'delete-account' },
} as const;

function ExitRow({ exit }: { exit: keyof typeof EXITS }) {
  const t = useT();
  const common = useCommon();
  const [phase, setPhase] = useState<'idle' | 'asking' | 'busy'>('idle');
  const { icon, run, done, testID } = EXITS[exit];
  const destructive = exit === 'delete';
  const keepsBilling = useEntitlement().entitlement?.willRenew && destructive;

  async function leave() {
    setPhase('busy');
    try {
      await run();
      showToast(t(done));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const retry = { label: common('retry'), onPress: () => void leave() };
      showToast(error.message, error.code === 'unauthorized' ? undefined : retry);
    } finally {
      setPhase('idle');
    }
  }

  const body = t(`${exit}Body`);
  return (
    <>
      <Row
        icon={icon}
        label={t(exit)}
        destructive={destructive}
        trailing={phase === 'busy' ? <ActivityIndicator aria-label={common('loading')} /> : null}
        onPress={phase === 'busy' ? undefined : () => setPhase('asking')}
        testID={testID}
      />
      {phase === 'asking' && (
        <ConfirmSheet
          title={t(exit)}
          body={keepsBilling ? `${body} ${t('deleteKeepsBilling')}` : body}
          confirmLabel={t(exit)}
          destructive={destructive}
          onConfirm={() => void leave()}
          onClose={() => setPhase('idle')}
        />
      )}
    </>
  );
}

export function AccountRows() {
  const t = useT();
  const signedIn = useSettings(({ userId }) => userId !== null);
  const { email } = useAccount();
  return (
    <RowGroup label={t('account')}>
      {signedIn ? (
        <Row icon="user" label={t('signedIn')} value={email ?? undefined} testID="account-row" />
      ) : (
        <Row
          icon="user"
          label={t('signIn')}
          description={t('whyShort')}
          onPress={() => router.push('/sign-in')}
          testID="open-sign-in"
        />
      )}
      {signedIn && <ExitRow exit="signOut" />}
      {signedIn && <ExitRow exit="delete" />}
    </RowGroup>
  );
}
