import { router } from 'expo-router';
import { useState } from 'react';
import { Pill } from '@/components/Pill';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/Sheet';
import { AccountRows } from '@/modules/account';
import { SubscriptionRows } from '@/modules/billing';
import { useIsPro } from '@/modules/entitlement';
import { deleteAllData } from '../logic/delete-all-data';
import { useT } from '../strings';
import { LanguageRows } from './LanguageRows';
import { SpeechRows } from './SpeechRows';

export function SettingsScreen() {
  const t = useT();
  const proBadge = useIsPro() ? undefined : <Pill tone="pro" label={t('pro')} />;
  const [confirming, setConfirming] = useState(false);
  return (
    <Screen title={t('title')}>
      <SubscriptionRows />
      <LanguageRows />
      <SpeechRows />
      <RowGroup label={t('tools')}>
        <Row
          icon="download"
          label={t('packs')}
          description={t('packsHint')}
          onPress={() => router.push('/packs')}
          testID="open-packs"
        />
        <Row
          icon="type"
          label={t('keyboard')}
          description={t('keyboardHint')}
          trailing={proBadge}
          onPress={() => router.push('/keyboard')}
          testID="open-keyboard-setup"
        />
        <Row icon="clock" label={t('history')} onPress={() => router.push('/history')} />
      </RowGroup>
      <AccountRows />
      <RowGroup label={t('data')}>
        <Row icon="shield" label={t('privacy')} onPress={() => router.push('/privacy')} />
        <Row icon="file-text" label={t('terms')} onPress={() => router.push('/terms')} />
        <Row
          icon="trash-2"
          destructive
          label={t('deleteAll')}
          onPress={() => setConfirming(true)}
          testID="delete-all-data"
        />
      </RowGroup>
      {confirming && (
        <ConfirmSheet
          title={t('deleteTitle')}
          body={t('deleteBody')}
          confirmLabel={t('deleteAll')}
          onConfirm={() => void deleteAllData()}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
