import { format } from "date-fns/format";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import AppText from "../../components/AppText.jsx";
import Button from "../../components/Button.jsx";
import IconButton from "../../components/IconButton.jsx";
import RowGroup from "../../components/RowGroup.jsx";
import Sheet from "../../components/Sheet.jsx";
import StateCard from "../../components/StateCard.jsx";
import Touchable from "../../components/Touchable.jsx";
import { spacing } from "../../theme/layout.js";
import { MAX_MESSAGE_COUNT, MAX_THREAD_COUNT, selectThreads, threadDeleted } from "./chatSlice.js";

function ThreadRow({ thread, onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={styles.row}>
      <Touchable style={styles.thread} onPress={onSelect}>
        <AppText variant="strong" numberOfLines={2}>
          {thread.title}
        </AppText>
        <AppText variant="detail" color="secondary">
          {format(thread.createdAt, "d MMM yyyy")}
        </AppText>
      </Touchable>
      {isConfirming && (
        <Button
          label={t("common.delete")}
          variant="destructive"
          isCompact
          onPress={() => dispatch(threadDeleted(thread.id))}
        />
      )}
      <IconButton
        icon={isConfirming ? "close" : "trash-can-outline"}
        label={
          isConfirming ? t("common.cancel") : t("chat.threads.delete", { title: thread.title })
        }
        variant="plain"
        onPress={() => setIsConfirming(!isConfirming)}
      />
    </View>
  );
}

export default function ThreadsSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const threads = useSelector(selectThreads);

  return (
    <Sheet title={t("chat.threads.title")} onClose={onClose}>
      {threads.length === 0 ? (
        <StateCard
          icon="forum-outline"
          title={t("chat.threads.emptyTitle")}
          message={t("chat.threads.emptyMessage")}
        />
      ) : (
        <>
          <RowGroup>
            {threads.map((thread) => (
              <ThreadRow key={thread.id} thread={thread} onSelect={() => onSelect(thread.id)} />
            ))}
          </RowGroup>
          <AppText variant="detail" color="secondary" isCentered>
            {t("chat.threads.limit", {
              threadCount: MAX_THREAD_COUNT,
              messageCount: MAX_MESSAGE_COUNT,
            })}
          </AppText>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.sm },
  thread: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
