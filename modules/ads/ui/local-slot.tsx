import type { ComponentType } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { radius, space, themedStyles } from '@/lib/theme';
import { useT } from '../strings';

/** What an ad network has to provide. Who sees an ad, and when, is decided outside it. */
export interface AdSlot {
  Banner: ComponentType;
  Interstitial: ComponentType<{ onClose: () => void }>;
}

function Banner() {
  const t = useT();
  return (
    <View style={useStyles().banner} testID="ad-banner">
      <Text variant="caption" weight="medium" color="secondaryOnFill">
        {t('label')}
      </Text>
    </View>
  );
}

function Interstitial({ onClose }: { onClose: () => void }) {
  const t = useT();
  return (
    <Sheet title={t('label')} onClose={onClose} testID="ad-interstitial">
      <View style={useStyles().poster}>
        <Icon name="image" size={48} color="secondaryOnFill" />
        <Text color="secondaryOnFill" centered>
          {t('body')}
        </Text>
      </View>
      <Button label={t('continue')} onPress={onClose} testID="ad-close" />
    </Sheet>
  );
}

/** Placeholders, for as long as no ad network is named. */
export const localSlot: AdSlot = { Banner, Interstitial };

const useStyles = themedStyles((colors) => {
  const flat = {
    backgroundColor: colors.fill,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return {
    banner: { ...flat, minHeight: 50 },
    poster: {
      ...flat,
      minHeight: 320,
      gap: space.lg,
      padding: space.xl,
      borderRadius: radius.medium,
    },
  };
});
