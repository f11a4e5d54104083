import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { space } from '@/lib/theme';
import { ProGate } from '@/modules/entitlement';
import { flagOf } from '@/modules/languages';
import { languageName } from '@/schemas/languages';
import type { TutorSession } from '@/schemas/tutor';
import { refreshCatalogue, useCatalogue } from '@/state/catalogue';
import { createSession, useSessions } from '../data/chats';
import { deleteChat } from '../logic/conversation';
import { useT } from '../strings';
import { CorrectsOnlyNotice } from './CorrectsOnlyNotice';
import { SetupForm, type ChatChoice } from './SetupForm';

const CHATS_A_PAGE = 20;
const dayFormat = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });

const openChat = ({ id }: TutorSession) => router.push({ pathname: '/chat/[id]', params: { id } });
const hasContent = ({ preview, draft }: TutorSession) => preview !== '' || draft !== '';

function PastChats({ sessions }: { sessions: TutorSession[] }) {
  const t = useT();
  const [shown, setShown] = useState(CHATS_A_PAGE);
  if (sessions.length === 0) return null;
  return (
    <>
      <RowGroup label={t('pastChats')}>
        {sessions.slice(0, shown).map((session) => (
          <Row
            key={session.id}
            flag={flagOf(session.lang)}
            label={t('chatTitle', {
              language: languageName(session.lang),
              level: t(session.level),
            })}
            description={session.preview || session.draft.slice(0, 80)}
            value={[session.topic, dayFormat.format(new Date(session.updatedAt))]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => openChat(session)}
            testID="tutor-past-chat"
          />
        ))}
      </RowGroup>
      {sessions.length > shown && (
        <Button
          kind="plain"
          label={t('olderChats')}
          onPress={() => setShown(shown + CHATS_A_PAGE)}
        />
      )}
    </>
  );
}

function Home() {
  const t = useT();
  const { items } = useSessions();
  const unavailable = useCatalogue(({ features }) => features?.tutorLanguages.length === 0);
  useEffect(() => {
    void useSessions.load();
    void refreshCatalogue();
  }, []);
  const past = items
    .filter(hasContent)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));

  function start(choice: ChatChoice) {
    for (const unused of items) if (!hasContent(unused)) void deleteChat(unused);
    openChat(createSession(choice));
  }

  return (
    <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
      {unavailable ? (
        <EmptyState icon="message-circle" title={t('noTutor')} body={t('noTutorBody')} />
      ) : (
        <>
          <CorrectsOnlyNotice />
          <SetupForm last={past[0]} onStart={start} />
        </>
      )}
      <PastChats sessions={past} />
    </ScrollView>
  );
}

export function TutorTab() {
  return (
    <Screen tab title={useT()('title')} scrolls={false}>
      <ProGate reason="tutor">
        <Home />
      </ProGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { padding: space.lg, gap: space.lg } });
