import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useDiagramFontScale } from "../../components/DiagramText.jsx";
import { useFloatingBarOffset } from "../../components/useBottomInset.js";
import { usePackQuery } from "../../data/DatabaseContext.js";
import { listNeighbourLinks } from "../../data/graph.js";
import { sizes } from "../../theme/layout.js";
import GraphEdges from "./GraphEdges.jsx";
import GraphNode from "./GraphNode.jsx";
import { layOutGraph, MIN_GRAPH_HEIGHT } from "./layOutGraph.js";

export default function GraphCanvas({ article, neighbours }) {
  const links = usePackQuery(listNeighbourLinks, article.id);
  const width = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  const fontScale = useDiagramFontScale();
  const paddingBottom = useFloatingBarOffset();
  const [visibleHeight, setVisibleHeight] = useState(0);

  const height = Math.max(MIN_GRAPH_HEIGHT * fontScale, visibleHeight - paddingBottom);
  const { center, nodes } = layOutGraph(article, neighbours, { width, height, fontScale });

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={visibleHeight === 0 && styles.unmeasured}
      contentContainerStyle={{ paddingBottom }}
      onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
    >
      <View style={{ width, height }}>
        <GraphEdges center={center} nodes={nodes} links={links} />
        <GraphNode node={center} isCenter />
        {nodes.map((node) => (
          <GraphNode key={node.article.id} node={node} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  unmeasured: { opacity: 0 },
});
