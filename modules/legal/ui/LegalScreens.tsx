import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { backendUrl } from '@/lib/api';
import { space } from '@/lib/theme';
import { FREE_DAILY_TRANSLATIONS } from '@/schemas/limits';
import { useT } from '../strings';

const SECTIONS = {
  terms: ['service', 'free', 'pro', 'trial', 'cancelling', 'fairUse'],
  privacy: ['device', 'sent', 'speech', 'kept', 'tracking', 'deleting'],
} as const;

const FACTS = { limit: FREE_DAILY_TRANSLATIONS, address: `${backendUrl}/account/delete` };

function LegalScreen({ page }: { page: keyof typeof SECTIONS }) {
  const t = useT();
  return (
    <Screen title={t(page)}>
      {SECTIONS[page].map((section) => (
        // Focusable, so that a hardware keyboard can scroll a page with no controls.
        <View key={section} tabIndex={0} style={styles.section}>
          <Text role="heading" variant="section">
            {t(section)}
          </Text>
          <Text selectable color="secondary">
            {t(`${section}Body`, FACTS)}
          </Text>
        </View>
      ))}
    </Screen>
  );
}

export const TermsScreen = () => <LegalScreen page="terms" />;
export const PrivacyScreen = () => <LegalScreen page="privacy" />;

const styles = StyleSheet.create({ section: { gap: space.xs } });
