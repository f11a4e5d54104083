import { languageName } from '@/schemas/languages';
import { PACK_PIVOT, type OfflinePack, type PackListing } from '@/schemas/packs';
import type { Activity, SavedPacks } from '../data/pack-store';

export interface PackRow extends OfflinePack, Pick<PackListing, 'directions' | 'basic'> {
  sizeIsEstimate: boolean;
  /** A version that translates is on this device, whatever has become of its update. */
  usable: boolean;
  updatable: boolean;
  /** English stays while any other pack is here, since none works without it. */
  deletable: boolean;
  activity: Activity | undefined;
}

export function packRows(
  { offered, ready, unfinished }: SavedPacks,
  activities: Record<string, Activity | undefined>,
): PackRow[] {
  const offeredByLang = Object.fromEntries((offered ?? []).map((pack) => [pack.lang, pack]));
  const langs = Object.keys({ ...offeredByLang, ...ready, ...unfinished });
  const pivotInUse = Object.keys({ ...ready, ...unfinished }).some((lang) => lang !== PACK_PIVOT);
  return langs
    .flatMap((lang): PackRow | [] => {
      const [installed, latest, activity] = [ready[lang], offeredByLang[lang], activities[lang]];
      const shown = unfinished[lang] ?? installed ?? latest;
      if (!shown) return [];
      const progress = activity && activity.phase !== 'failed' ? activity.progress : undefined;
      const settled = lang in unfinished ? 'failed' : installed ? 'ready' : 'none';
      return {
        lang,
        sizeMb: shown.size / 1e6,
        state: progress === undefined ? settled : 'downloading',
        progress: progress ?? (settled === 'ready' ? 1 : 0),
        version: shown.version ?? '',
        directions: shown.directions,
        basic: shown.basic,
        sizeIsEstimate: shown.version === null,
        usable: !!installed,
        updatable: !!installed && !!latest && isImprovement(latest, installed),
        deletable: !!installed && !(lang === PACK_PIVOT && pivotInUse),
        activity,
      };
    })
    .sort((a, b) => languageName(a.lang).localeCompare(languageName(b.lang)));
}

/** A backend that has lost its default models for a while offers a basic pack, which is no update. */
const isImprovement = (latest: PackListing, installed: PackListing) =>
  latest.basic === installed.basic
    ? latest.version !== null && latest.version !== installed.version
    : installed.basic;
