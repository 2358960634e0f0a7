import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../components/Button.jsx";
import Notice from "../../components/Notice.jsx";
import { useBottomInset } from "../../components/useBottomInset.js";
import { spacing } from "../../theme/layout.js";
import { selectIsPremium } from "../billing/entitlementSlice.js";
import { useSetting } from "../settings/useSetting.js";
import { selectThread } from "./chatSlice.js";
import { askQuestion, requestAnswer } from "./chatThunks.js";
import Composer from "./Composer.jsx";
import ConsentDialog from "./ConsentDialog.jsx";
import MessageList from "./MessageList.jsx";
import PremiumPrompt from "./PremiumPrompt.jsx";
import Suggestions from "./Suggestions.jsx";
import { useIsOnline } from "./useIsOnline.js";

/** The thread `threadId`, which need not exist yet. With `article`, every question is about it. */
export default function Conversation({ threadId, article }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const isPremium = useSelector(selectIsPremium);
  const messages = useSelector((state) => selectThread(state, threadId))?.messages ?? [];
  const [hasConsent] = useSetting("hasChatConsent");
  const [draft, setDraft] = useState("");
  const [awaitingConsent, setAwaitingConsent] = useState(null);
  const paddingBottom = useBottomInset();

  const isSending = messages.some(({ status }) => status === "sending");
  const canSend = isPremium && isOnline && !isSending;

  function runWithConsent(send) {
    if (hasConsent) send();
    else setAwaitingConsent({ send });
  }

  function handleAgree() {
    setAwaitingConsent(null);
    awaitingConsent.send();
  }

  function handleQuestion(text) {
    runWithConsent(() => {
      if (text === draft) setDraft("");
      dispatch(askQuestion({ threadId, text: text.trim(), pinnedArticleId: article?.id }));
    });
  }

  if (!isPremium && messages.length === 0) return <PremiumPrompt />;

  return (
    <>
      <Notice message={t("chat.warning")} style={styles.warning} />
      <MessageList
        key={threadId}
        messages={messages}
        isSending={isSending}
        canRetry={canSend}
        emptyContent={
          <Suggestions article={article} disabled={!canSend} onSelect={handleQuestion} />
        }
        onRetry={(message) => runWithConsent(() => dispatch(requestAnswer(message)))}
      />
      <View style={[styles.footer, { paddingBottom }]}>
        {isPremium && !isOnline && <Notice icon="wifi-off" isAlert message={t("chat.offline")} />}
        {isPremium ? (
          <Composer
            value={draft}
            isEditable={isOnline}
            canSend={canSend}
            onChange={setDraft}
            onSend={() => handleQuestion(draft)}
          />
        ) : (
          <Button label={t("chat.premium.action")} onPress={() => router.push("/upgrade")} />
        )}
      </View>
      {awaitingConsent && (
        <ConsentDialog onAgree={handleAgree} onCancel={() => setAwaitingConsent(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { marginHorizontal: spacing.gutter },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
