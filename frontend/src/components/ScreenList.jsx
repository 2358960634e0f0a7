import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/layout.js";
import { useBottomInset } from "./useBottomInset.js";

const KEEP_OFFSET = { disabled: true };

function getItemId(item) {
  return item.id;
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualised list of items that have an `id`, inside the gutters and clear of the bottom bars. */
export default function ScreenList(listProps) {
  const paddingBottom = useBottomInset() + spacing.md;

  return (
    <FlashList
      keyExtractor={getItemId}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_OFFSET}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  separator: { height: spacing.sm + spacing.xxs },
});
