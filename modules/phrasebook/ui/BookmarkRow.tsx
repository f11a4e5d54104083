import { useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/Icon';
import { radius, space, themedStyles } from '@/lib/theme';
import { BookmarkButton, offerBookmarkBack, PhraseCard } from '@/modules/results';
import type { Bookmark } from '@/schemas/records';
import { useBookmarks } from '@/state/bookmarks';

const DELETE_AFTER_PX = 96;

/** Swiping deletes. Without a swipe, the bookmark button does the same. */
export function BookmarkRow({
  bookmark,
  onOpen,
}: {
  bookmark: Bookmark;
  onOpen: (bookmark: Bookmark) => void;
}) {
  const styles = useStyles();
  // In a browser the release that ends a swipe is also a click.
  const swiping = useRef(false);
  // The list reuses rows, so one that was swiped away must start again closed.
  const [swipes, setSwipes] = useState(0);
  function remove() {
    swiping.current = false;
    setSwipes((count) => count + 1);
    void useBookmarks.remove([bookmark]);
    offerBookmarkBack(bookmark);
  }
  return (
    <Swipeable
      key={swipes}
      rightThreshold={DELETE_AFTER_PX}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={remove}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Icon name="trash-2" color="white" size={24} />
        </View>
      )}
    >
      <PhraseCard
        phrase={bookmark}
        note={bookmark.note}
        onPress={() => !swiping.current && onOpen(bookmark)}
        actions={<BookmarkButton phrase={bookmark} testID="phrase-bookmark" />}
        testID="phrase"
      />
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  container: { borderRadius: radius.medium },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xxl,
    backgroundColor: colors.dangerFill,
  },
}));
