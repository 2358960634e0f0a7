import { StyleSheet, Text, View } from "react-native";
import { fonts } from "../../../theme/typography.js";
import {
  ArticleLink,
  ListItem,
  Quotation,
  Table,
  TableCell,
  TableRow,
  TextGroup,
} from "./markdownElements.jsx";
import TextRun from "./TextRun.jsx";

const VARIANTS_BY_PARENT = { heading2: "articleHeading", th: "label", td: "articleDetail" };

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.serifBold },
  em: { fontFamily: fonts.serifItalic },
});

function renderContainer(node, children) {
  return <View key={node.key}>{children}</View>;
}

function renderTextRun(node) {
  return <TextRun key={node.key} node={node} />;
}

function renderEmphasis(node, children) {
  return (
    <Text key={node.key} style={styles[node.type]}>
      {children}
    </Text>
  );
}

function renderCell(node, children, parents) {
  const { columnLengths } = parents.find(({ type }) => type === "table");
  return (
    <TableCell key={node.key} columnIndex={node.index} columnLengths={columnLengths}>
      {children}
    </TableCell>
  );
}

/** Render rules for react-native-markdown-display. Each gets a node, its children and its parents. */
export const markdownRules = {
  paragraph: renderContainer,
  heading1: renderContainer,
  heading2: renderContainer,
  heading3: renderContainer,
  heading4: renderContainer,
  heading5: renderContainer,
  heading6: renderContainer,
  text: renderTextRun,
  code_inline: renderTextRun,
  strong: renderEmphasis,
  em: renderEmphasis,
  th: renderCell,
  td: renderCell,
  softbreak: () => " ",
  // A picture is a block of its own. The default rule would fetch its source from the network.
  image: () => null,
  textgroup(node, children, [parent]) {
    const isHeading = parent.type.startsWith("heading");
    const variant =
      VARIANTS_BY_PARENT[parent.type] ?? (isHeading ? "articleSubheading" : undefined);
    return (
      <TextGroup key={node.key} variant={variant} isHeading={isHeading}>
        {children}
      </TextGroup>
    );
  },
  link: (node, children) => (
    <ArticleLink key={node.key} articleId={node.attributes.href}>
      {children}
    </ArticleLink>
  ),
  blockquote: (node, children) => <Quotation key={node.key}>{children}</Quotation>,
  list_item(node, children, [list]) {
    const number = Number(list.attributes.start ?? 1) + node.index;
    return (
      <ListItem key={node.key} marker={list.type === "ordered_list" ? `${number}.` : "•"}>
        {children}
      </ListItem>
    );
  },
  table: (node, children) => <Table key={node.key}>{children}</Table>,
  tr: (node, children, [parent]) => (
    <TableRow key={node.key} isHeader={parent.type === "thead"}>
      {children}
    </TableRow>
  ),
};
