import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../theme/ThemeProvider.jsx";

const PADDING = 2;
// How far a link between neighbours bends towards the centre, as a share of its distance.
const LINK_BEND_RATIO = 0.22;

function traceLink(source, target, center) {
  const bend = (axis) => {
    const middle = (source[axis] + target[axis]) / 2;
    return middle + (center[axis] - middle) * LINK_BEND_RATIO;
  };
  return `M${source.x} ${source.y}Q${bend("x")} ${bend("y")} ${target.x} ${target.y}`;
}

/** A spoke to each node, heavier for stronger neighbours, over faint `links` between the nodes. */
export default function GraphEdges({ center, nodes, links }) {
  const { colors } = useTheme();
  const xs = [center, ...nodes].map(({ x }) => x);
  const ys = [center, ...nodes].map(({ y }) => y);
  const [left, top] = [Math.min(...xs) - PADDING, Math.min(...ys) - PADDING];
  const [width, height] = [Math.max(...xs) + PADDING - left, Math.max(...ys) + PADDING - top];
  const linkPathData = links
    .map(({ sourceIndex, targetIndex }) =>
      traceLink(nodes[sourceIndex], nodes[targetIndex], center),
    )
    .join("");

  return (
    <View aria-hidden style={[styles.edges, { left, top }]}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        <Path d={linkPathData} fill="none" stroke={colors.outline} strokeOpacity={0.35} />
        {nodes.map(({ article, x, y }) => (
          <Path
            key={article.id}
            d={`M${center.x} ${center.y}L${x} ${y}`}
            stroke={colors.gold}
            strokeWidth={article.isRelated ? 2 : 1}
            strokeOpacity={article.isRelated ? 1 : 0.75}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  edges: { position: "absolute", pointerEvents: "none" },
});
