import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Button from "../../components/Button.jsx";
import { formatEra } from "../../components/formatEra.js";
import GroupLabel from "../../components/GroupLabel.jsx";
import ScreenList from "../../components/ScreenList.jsx";
import { spacing } from "../../theme/layout.js";
import { listEraEntries } from "./entries.js";
import EntryRow from "./EntryRow.jsx";
import { createEraEntry } from "./formatEntries.js";

function renderItem({ item }) {
  return <EntryRow entry={item} />;
}

function EraButton({ era, direction, onJump }) {
  const { t } = useTranslation();

  return (
    <Button
      label={t(`timeline.${direction}`, { name: createEraEntry(era).label })}
      variant="secondary"
      isCompact
      onPress={() => onJump(era)}
    />
  );
}

/** One era of the timeline as a list, after those of `articleEntries` that lie in it. */
export default function EntryList({ era, scale, bands, events, articleEntries, onJump }) {
  const { t } = useTranslation();
  const entries = listEraEntries(era, scale, bands, events);
  const ownEntries = articleEntries.filter((own) => entries.some(({ id }) => id === own.id));
  const [previousEra, nextEra] = [-1, 1].map((step) => scale[scale.indexOf(era) + step]);

  return (
    <ScreenList
      data={entries}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          {ownEntries.length > 0 && <GroupLabel>{t("timeline.articleEntries")}</GroupLabel>}
          {ownEntries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
          <GroupLabel>{formatEra(era.startYear, era.endYear)}</GroupLabel>
        </View>
      }
      ListEmptyComponent={<AppText color="secondary">{t("timeline.emptyEra")}</AppText>}
      ListFooterComponent={
        <View style={styles.footer}>
          {previousEra && <EraButton era={previousEra} direction="earlier" onJump={onJump} />}
          {nextEra && <EraButton era={nextEra} direction="later" onJump={onJump} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm + spacing.xxs, paddingBottom: spacing.sm + spacing.xxs },
  footer: { gap: spacing.sm, paddingTop: spacing.lg },
});
