import { ScrollView, StyleSheet } from "react-native";
import { openArticle } from "../../components/navigation.js";
import PictureCard from "../../components/PictureCard.jsx";
import { spacing } from "../../theme/layout.js";

const CARD_SIZES = { large: { width: 204, height: 244 }, small: { width: 148, height: 184 } };

/** A row of picture cards that scrolls sideways through the gutters of its screen. */
export default function ArticleCarousel({ articles, size = "small" }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {articles.map((article) => (
        <PictureCard
          key={article.id}
          item={article}
          eyebrow={size === "large" ? article.categoryName : undefined}
          title={article.title}
          style={CARD_SIZES[size]}
          onPress={() => openArticle(article.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
