import { Children, Fragment } from "react";
import { View } from "react-native";
import { spacing } from "../theme/layout.js";
import { createThemedStyles } from "../theme/ThemeProvider.jsx";
import Card from "./Card.jsx";
import GroupLabel from "./GroupLabel.jsx";

/** A labelled card of rows with a line between them. */
export default function RowGroup({ label, children }) {
  const styles = useStyles();

  return (
    <>
      {label && <GroupLabel>{label}</GroupLabel>}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0 },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
