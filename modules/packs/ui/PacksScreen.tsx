import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/lib/connection';
import { useCommon } from '@/lib/strings';
import { languageName } from '@/schemas/languages';
import { refreshPackList, useActivity, usePacks } from '../data/pack-store';
import { deletePack } from '../logic/downloads';
import { packRows } from '../logic/pack-rows';
import { useT } from '../strings';
import { PackRowView } from './PackRowView';

export function PacksScreen() {
  const t = useT();
  const common = useCommon();
  const online = useIsOnline();
  const saved = usePacks();
  const rows = packRows(saved, useActivity());
  const [listFailed, setListFailed] = useState(false);
  const [deleting, setDeleting] = useState<string>();

  const refresh = () => void refreshPackList().catch(() => setListFailed(true));
  useEffect(refresh, [online]);

  function retry() {
    setListFailed(false);
    refresh();
  }

  if (!rows.length) {
    return (
      <Screen title={t('title')} testID="packs">
        {saved.offered ? (
          <EmptyState icon="download-cloud" title={t('noneTitle')} body={t('noneBody')} />
        ) : listFailed ? (
          <EmptyState
            icon="wifi-off"
            tone="amber"
            title={t('unreachableTitle')}
            body={t('unreachableBody')}
          >
            <Button label={common('retry')} onPress={retry} />
          </EmptyState>
        ) : (
          <ActivityIndicator size="large" aria-label={common('loading')} />
        )}
      </Screen>
    );
  }

  // One list, so that no row moves from under the finger when its download starts or ends.
  return (
    <Screen title={t('title')} testID="packs">
      <Text color="secondary">{t('intro')}</Text>
      <RowGroup>
        {rows.map((pack) => (
          <PackRowView key={pack.lang} pack={pack} onDelete={() => setDeleting(pack.lang)} />
        ))}
      </RowGroup>
      {deleting && (
        <ConfirmSheet
          title={t('deleteTitle', { language: languageName(deleting) })}
          body={t('deleteBody')}
          confirmLabel={common('delete')}
          onConfirm={() => void deletePack(deleting)}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </Screen>
  );
}
