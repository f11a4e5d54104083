import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/Sheet';
import { goBack } from '@/lib/navigation';
import { useCommon } from '@/lib/strings';
import { space } from '@/lib/theme';
import { ProGate, useIsPro } from '@/modules/entitlement';
import { languageName } from '@/schemas/languages';
import type { TutorSession } from '@/schemas/tutor';
import { useCatalogue } from '@/state/catalogue';
import { messagesOf, useSessions } from '../data/chats';
import { deleteChat, prepareTutor, sendTurn, useExchanges } from '../logic/conversation';
import { useT } from '../strings';
import { Composer } from './Composer';
import { CorrectsOnlyNotice } from './CorrectsOnlyNotice';
import { MessageRow } from './MessageRow';

const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 };

function Messages({ session: { id, lang, draft } }: { session: TutorSession }) {
  const t = useT();
  const { items, complete } = useStore(messagesOf(id));
  const pending = useExchanges((all) => all[id]?.pending);
  const converses = useCatalogue(({ features }) => features?.tutorConverses);
  useEffect(() => void messagesOf(id).load(), [id]);
  useEffect(() => prepareTutor(lang), [lang]);

  const coming = pending ? [...(pending.said.text ? [pending.said] : []), pending.answer] : [];
  const messages = [
    ...items.filter((saved) => !coming.some((one) => one.id === saved.id)).reverse(),
    ...coming,
  ];
  if (!complete) return null;
  if (messages.length === 0) {
    return (
      <EmptyState
        icon="message-circle"
        tone="violet"
        title={t('firstTurn', { language: languageName(lang) })}
        body={t(converses === false ? 'correctsOnlyBody' : 'firstTurnBody')}
      >
        {converses && !draft && (
          <Button
            kind="tinted"
            label={t('letTutorStart')}
            onPress={() => void sendTurn(id)}
            testID="tutor-opens"
          />
        )}
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={messages}
      keyExtractor={(message) => message.id}
      getItemType={(message) => message.role}
      renderItem={({ item, index }) => (
        <MessageRow
          message={item}
          lang={lang}
          pending={coming.includes(item)}
          unanswered={messages[index + 1]?.role !== 'tutor'}
        />
      )}
      ListHeaderComponent={CorrectsOnlyNotice}
      ListHeaderComponentStyle={styles.edge}
      maintainVisibleContentPosition={FOLLOW_THE_END}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      tabIndex={0}
      testID="tutor-messages"
    />
  );
}

export function ChatScreen({ id }: { id: string }) {
  const t = useT();
  const common = useCommon();
  const { items, complete } = useSessions();
  const answering = useExchanges((all) => !!all[id]?.pending);
  const isPro = useIsPro();
  const [deleting, setDeleting] = useState(false);
  useEffect(() => void useSessions.load(), []);

  const session = items.find((one) => one.id === id);
  if (!session) {
    return (
      <Screen title={t('title')} scrolls={false}>
        {complete && <EmptyState icon="message-circle" title={t('missingChat')} />}
      </Screen>
    );
  }
  // A reply that is on its way when Pro ends is still shown to its end.
  const open = isPro || answering;
  return (
    <Screen
      title={languageName(session.lang)}
      subtitle={[t(session.level), session.topic].filter(Boolean).join(' · ')}
      scrolls={false}
      actions={
        <IconButton
          icon="trash-2"
          label={t('deleteChat')}
          onPress={() => setDeleting(true)}
          testID="tutor-delete"
        />
      }
      footer={open && <Composer session={session} />}
      testID="tutor-chat"
    >
      {open ? <Messages session={session} /> : <ProGate reason="tutor">{null}</ProGate>}
      {deleting && (
        <ConfirmSheet
          title={t('deleteChat')}
          body={t('deleteBody')}
          confirmLabel={common('delete')}
          onClose={() => setDeleting(false)}
          onConfirm={() => {
            goBack();
            void deleteChat(session);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg },
  edge: { paddingVertical: space.sm },
});
