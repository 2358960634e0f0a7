import { useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../theme/layout.js";
import AnswerBubble, { PendingBubble } from "./AnswerBubble.jsx";
import QuestionBubble from "./QuestionBubble.jsx";

// Keeps the end of the question in view above its answer.
const ANSWER_TOP_MARGIN = 96;

/** Stays at the end of the thread, except that a new answer is shown from its start. */
export default function MessageList({ messages, isSending, canRetry, emptyContent, onRetry }) {
  const scrollViewRef = useRef(null);
  const [initialIds] = useState(() => messages.map(({ id }) => id));
  const latestAnswer = messages
    .filter(({ id, role }) => role === "assistant" && !initialIds.includes(id))
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .at(-1);

  function scrollToEnd() {
    if (messages.length > 0) scrollViewRef.current.scrollToEnd();
  }

  function scrollToAnswer({ nativeEvent: { layout } }) {
    const y = Math.max(0, layout.y - ANSWER_TOP_MARGIN);
    // After scrollToEnd, which the same change of content triggers.
    requestAnimationFrame(() => scrollViewRef.current?.scrollTo({ y }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
    >
      {messages.length === 0 && emptyContent}
      {messages.map((message) =>
        message.role === "assistant" ? (
          <AnswerBubble
            key={message.id}
            message={message}
            isNew={message === latestAnswer}
            onLayout={scrollToAnswer}
          />
        ) : (
          <QuestionBubble
            key={message.id}
            message={message}
            canRetry={canRetry}
            onRetry={() => onRetry(message)}
          />
        ),
      )}
      {isSending && <PendingBubble />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  messages: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
});
