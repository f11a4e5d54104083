import { useEffect } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { tapFeedback } from '@/lib/haptics';
import { copyText, shareText } from '@/lib/sharing';
import { common } from '@/lib/strings';
import { themedStyles } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import { SpeakButton } from '@/modules/speech';
import type { Bookmark, Phrase } from '@/schemas/records';
import { toggleBookmark, useBookmarks, useIsBookmarked } from '@/state/bookmarks';
import { t, useT } from '../strings';

export interface PhraseProps {
  phrase: Phrase;
  historyId?: string | null;
}

export const offerBookmarkBack = (bookmark: Bookmark): void =>
  void showToast(t('removed'), {
    label: common('undo'),
    onPress: () => void useBookmarks.put(bookmark),
  });

export function BookmarkButton({
  phrase,
  historyId = null,
  testID = 'bookmark',
}: PhraseProps & { testID?: string }) {
  const t = useT();
  const styles = useStyles();
  const bookmarked = useIsBookmarked(phrase);
  useEffect(() => void useBookmarks.load(), []);

  async function toggle() {
    tapFeedback();
    const removed = await toggleBookmark(phrase, historyId);
    if (removed) offerBookmarkBack(removed);
  }

  return (
    <Touchable
      aria-label={t(bookmarked ? 'unbookmark' : 'bookmark')}
      onPress={() => void toggle()}
      style={styles.bookmark}
      testID={testID}
    >
      {bookmarked && <View style={styles.ribbon} />}
      <Icon name="bookmark" color="link" />
    </Touchable>
  );
}

/** Speak, copy, bookmark and share. */
export function ResultActions({ phrase, historyId }: PhraseProps) {
  const t = useT();
  const styles = useStyles();
  const text = phrase.translatedText;
  return (
    <View style={styles.actions}>
      <SpeakButton text={text} lang={phrase.targetLang} />
      <IconButton
        icon="copy"
        kind="plain"
        label={t('copy')}
        onPress={() => void copyText(text)}
        testID="copy"
      />
      <BookmarkButton phrase={phrase} historyId={historyId} />
      <IconButton
        icon="share-2"
        kind="plain"
        label={t('share')}
        onPress={() => void shareText(text)}
        testID="share"
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  bookmark: { alignItems: 'center', justifyContent: 'center' },
  // Fills the outline, since Feather has no solid icons. The clear bottom border is the notch.
  ribbon: {
    position: 'absolute',
    width: 12,
    height: 14,
    borderColor: colors.link,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderBottomWidth: 4,
    borderBottomColor: 'transparent',
  },
}));
