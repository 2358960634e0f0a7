import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText.jsx";
import Card from "../../../components/Card.jsx";
import Icon from "../../../components/Icon.jsx";
import Sheet from "../../../components/Sheet.jsx";
import Touchable from "../../../components/Touchable.jsx";
import { radii, sizes, spacing } from "../../../theme/layout.js";
import { createThemedStyles } from "../../../theme/ThemeProvider.jsx";

export default function ContentsSheet({ blocks, currentBlockIndex, onSelect, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();

  const sections = [
    { blockIndex: -1, text: t("reader.introduction"), headingLevel: 2 },
    ...blocks.map((block, blockIndex) => ({ ...block, blockIndex })),
  ].filter(({ headingLevel }) => headingLevel > 0);
  const currentSection = sections.findLast(({ blockIndex }) => blockIndex <= currentBlockIndex);

  return (
    <Sheet title={t("reader.contents")} onClose={onClose}>
      <Card style={styles.card}>
        {sections.map((section) => {
          const { blockIndex, text, headingLevel } = section;
          const isCurrent = section === currentSection;
          return (
            <Touchable
              key={blockIndex}
              aria-label={isCurrent ? t("reader.currentSection", { title: text }) : text}
              style={[
                styles.row,
                headingLevel > 2 && styles.subsection,
                isCurrent && styles.current,
              ]}
              onPress={() => onSelect(blockIndex)}
            >
              <AppText variant={isCurrent ? "rowTitle" : "articleDetail"} style={styles.title}>
                {text}
              </AppText>
              {isCurrent && <Icon name="book-open-variant" size={18} color="accent" />}
            </Touchable>
          );
        })}
      </Card>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.sm },
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
  },
  subsection: { paddingLeft: spacing.xl },
  current: { backgroundColor: colors.selected },
  title: { flex: 1 },
}));
