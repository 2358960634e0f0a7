import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import IconButton from "../../components/IconButton.jsx";
import Screen from "../../components/Screen.jsx";
import TabHeader from "../../components/TabHeader.jsx";
import { selectIsPremium } from "../billing/entitlementSlice.js";
import { selectThreads } from "./chatSlice.js";
import Conversation from "./Conversation.jsx";
import ThreadsSheet from "./ThreadsSheet.jsx";

export default function ChatScreen() {
  const { t } = useTranslation();
  const isPremium = useSelector(selectIsPremium);
  const latestThreadId = useSelector((state) => selectThreads(state)[0]?.id);
  const [firstThreadId] = useState(randomUUID);
  const [chosenThreadId, setChosenThreadId] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // A subscriber returns to the last conversation. Anyone else sees the Upgrade prompt first.
  const threadId = chosenThreadId ?? (isPremium && latestThreadId ? latestThreadId : firstThreadId);

  function handleThreadSelect(id) {
    setChosenThreadId(id);
    setIsSheetOpen(false);
  }

  return (
    <Screen>
      <TabHeader title={t("tabs.chat")}>
        {(isPremium || latestThreadId) && (
          <IconButton
            icon="history"
            label={t("chat.threads.title")}
            variant="square"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {isPremium && (
          <IconButton
            icon="square-edit-outline"
            label={t("chat.newThread")}
            variant="square"
            onPress={() => setChosenThreadId(randomUUID())}
          />
        )}
      </TabHeader>
      <Conversation threadId={threadId} />
      {isSheetOpen && (
        <ThreadsSheet onSelect={handleThreadSelect} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
