import { ScrollView, View } from 'react-native';
import { Disc } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radius, space, themedStyles } from '@/lib/theme';
import { SignInForm } from '@/modules/account';
import { LanguageList } from '@/modules/languages';
import { firstTargetFor, useSettings } from '@/state/settings';
import { useT } from '../strings';

export const INTRO_CARDS = [
  { name: 'camera', icon: 'camera', tone: 'blue' },
  { name: 'talk', icon: 'mic', tone: 'green' },
  { name: 'tutor', icon: 'message-circle', tone: 'amber' },
] as const;

function Heading({
  name,
  large,
}: {
  name: 'camera' | 'talk' | 'tutor' | 'language' | 'account';
  large?: boolean;
}) {
  const t = useT();
  return (
    <View style={useStyles().heading}>
      <Text role="heading" variant={large ? 'hero' : 'title'} color="white" centered>
        {t(`${name}Title`)}
      </Text>
      <Text color="white" centered>
        {t(`${name}Body`)}
      </Text>
    </View>
  );
}

export function IntroStep({ card }: { card: (typeof INTRO_CARDS)[number] }) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.intro}>
      <Disc icon={card.icon} tone={card.tone} />
      <Heading name={card.name} large />
      <View style={styles.dots}>
        {INTRO_CARDS.map((other) => (
          <View key={other.name} style={[styles.dot, other !== card && styles.faint]} />
        ))}
      </View>
    </ScrollView>
  );
}

export function LanguageStep() {
  const styles = useStyles();
  const nativeLang = useSettings((settings) => settings.nativeLang);
  const choose = (code: string) =>
    useSettings.setState({ nativeLang: code, targetLang: firstTargetFor(code) });
  return (
    <View style={styles.step}>
      <Heading name="language" />
      <View style={[styles.panel, styles.list]}>
        <LanguageList offer="all" selected={nativeLang} onSelect={choose} />
      </View>
    </View>
  );
}

export function AccountStep({ onDone }: { onDone: () => void }) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.account} keyboardShouldPersistTaps="handled">
      <Heading name="account" />
      <View style={[styles.panel, styles.form]}>
        <SignInForm onDone={onDone} />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { gap: space.sm },
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.wide,
    paddingHorizontal: space.md,
  },
  dots: { flexDirection: 'row', gap: space.md },
  dot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.white },
  faint: { opacity: 0.4 },
  step: { flex: 1, gap: space.lg },
  account: { gap: space.lg },
  panel: { borderRadius: radius.large, backgroundColor: colors.page, overflow: 'hidden' },
  list: { flex: 1, paddingTop: space.lg },
  form: { padding: space.lg, gap: space.md },
}));
