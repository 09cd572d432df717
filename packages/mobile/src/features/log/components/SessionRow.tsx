import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MarkIcon } from "@/components/marks/MarkIcon";
import { PRACTICE_MARKS } from "@/components/marks/practiceMarks";
import { AppText } from "@/components/ui/app-text/AppText";
import { RoundButton } from "@/components/ui/round-button/RoundButton";
import { useLayout } from "@/hooks/useLayout";
import { usePhrases } from "@/hooks/usePhrases";
import { useFormatters } from "@/i18n/useFormatters";
import type { PracticeSession } from "@/lib/practice/practiceSession";
import { SPACE } from "@/theme/tokens";

import { hasKnownStartTime } from "../lib/hasKnownStartTime";

type SessionRowProps = { session: PracticeSession; onEdit: () => void; onDelete: () => void };

export function SessionRow({ session, onEdit, onDelete }: SessionRowProps) {
  const { t } = useTranslation();
  const { formatNumber, formatDuration, formatTime } = useFormatters();
  const { isCompact } = useLayout();
  const phrase = usePhrases().find(({ id }) => id === session.phraseId);
  const start = new Date(session.startedAt);
  const amount =
    session.count === null ? formatDuration(session.durationSec) : formatNumber(session.count);
  const title = `${t(`common.practiceTypes.${session.type}`)} · ${amount}`;
  return (
    <View style={[styles.row, isCompact && styles.compactRow]} testID="session-row">
      <MarkIcon mark={PRACTICE_MARKS[session.type]} />
      <View accessible style={[styles.text, isCompact && styles.compactText]}>
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        {hasKnownStartTime(session) && (
          <AppText variant="caption" color="muted">
            {formatTime(start.getHours(), start.getMinutes())}
          </AppText>
        )}
        {phrase && (
          <AppText variant="caption" color="muted" language={phrase.language}>
            {phrase.text}
          </AppText>
        )}
        {session.note ? (
          <AppText variant="caption" numberOfLines={4}>
            {session.note}
          </AppText>
        ) : null}
      </View>
      <RoundButton
        glyph="pencil"
        label={`${t("common.edit")}, ${title}`}
        onPress={onEdit}
        testID="session-edit"
      />
      <RoundButton
        glyph="trash-2"
        label={`${t("common.delete")}, ${title}`}
        onPress={onDelete}
        testID="session-delete"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginEnd: -SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  title: { maxWidth: "100%" },
  compactRow: { flexWrap: "wrap", justifyContent: "flex-end", marginEnd: 0 },
  compactText: { minWidth: "80%" },
  text: { flex: 1, alignItems: "flex-start", marginStart: SPACE.md },
});
