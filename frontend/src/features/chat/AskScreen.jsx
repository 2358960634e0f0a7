import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../components/Screen.jsx";
import StackHeader from "../../components/StackHeader.jsx";
import Conversation from "./Conversation.jsx";

/** A new conversation about one article, above the reader. */
export default function AskScreen({ article }) {
  const { t } = useTranslation();
  const [threadId] = useState(randomUUID);

  return (
    <Screen>
      <StackHeader title={t("tabs.chat")} subtitle={article.title} />
      <Conversation threadId={threadId} article={article} />
    </Screen>
  );
}
