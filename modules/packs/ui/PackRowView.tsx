import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { space } from '@/lib/theme';
import { flagOf } from '@/modules/languages';
import { languageName } from '@/schemas/languages';
import { cancelDownload, downloadPack } from '../logic/downloads';
import type { PackRow } from '../logic/pack-rows';
import { useT } from '../strings';

type T = ReturnType<typeof useT>;

function describe({ sizeMb, sizeIsEstimate, directions, basic }: PackRow, t: T): string {
  if (directions.length === 0) return t('english');
  const size = t(sizeIsEstimate ? 'aboutMegabytes' : 'megabytes', { size: Math.ceil(sizeMb) });
  const oneWay = directions.length === 1 ? directions.map((only) => t(only)) : [];
  return [basic ? `${size} · ${t('basic')}` : size, ...oneWay].join('\n');
}

function statusOf({ state, activity, usable, updatable }: PackRow, t: T): string | undefined {
  if (activity && activity.phase !== 'failed') {
    return t(activity.phase, { percent: Math.floor(activity.progress * 100) });
  }
  if (state === 'failed')
    return `${t(usable ? 'updateFailed' : 'failed')} ${t(activity?.problem ?? 'interrupted')}`;
  return state === 'ready' ? t(updatable ? 'updatable' : 'ready') : undefined;
}

const STATUS_COLORS = {
  none: 'secondary',
  downloading: 'secondary',
  ready: 'success',
  failed: 'danger',
} as const;

export function PackRowView({ pack, onDelete }: { pack: PackRow; onDelete: () => void }) {
  const t = useT();
  const { lang, state } = pack;
  const language = languageName(lang);
  const status = statusOf(pack, t);
  const fetchAction =
    state === 'none'
      ? 'download'
      : state === 'failed'
        ? 'retry'
        : state === 'ready' && pack.updatable && 'update';
  const removal =
    state === 'downloading' || state === 'failed' ? 'cancel' : pack.deletable && 'delete';

  const actions = (
    <View style={styles.actions}>
      {fetchAction && (
        <IconButton
          kind="tinted"
          icon={fetchAction === 'retry' ? 'rotate-cw' : 'download'}
          label={t(fetchAction, { language })}
          onPress={() => void downloadPack(lang)}
        />
      )}
      {removal && (
        <IconButton
          icon={removal === 'delete' ? 'trash-2' : 'x'}
          label={t(removal, { language })}
          onPress={removal === 'delete' ? onDelete : () => void cancelDownload(lang)}
        />
      )}
    </View>
  );

  return (
    <Row
      flag={flagOf(lang)}
      label={language}
      description={describe(pack, t)}
      progress={state === 'downloading' ? pack.progress : undefined}
      trailing={actions}
      testID={`pack-${lang}`}
    >
      {!!status && (
        <Text
          variant="small"
          weight="medium"
          color={STATUS_COLORS[state]}
          aria-live={state === 'downloading' ? 'off' : 'polite'}
        >
          {status}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.xs } });
