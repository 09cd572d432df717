import type { IsoDate } from "@pinegate/calendar/civilDate";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { Spinner } from "@/components/ui/spinner/Spinner";
import { useMalaPhrase } from "@/hooks/usePhrases";
import { useServices } from "@/hooks/useRuntime";
import { useToday } from "@/hooks/useToday";
import type { PracticeSession } from "@/lib/practice/practiceSession";
import { SPACE } from "@/theme/tokens";

import { useDaySessions } from "../hooks/useDaySessions";
import { useSessionActions } from "../hooks/useSessionActions";
import { createBlankSession } from "../lib/sessionForm";
import { SessionRow } from "./SessionRow";
import { SessionSheet } from "./SessionSheet";

export function DaySessions({ date, title }: { date: IsoDate; title?: string }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { deleteSession } = useSessionActions();
  const sessions = useDaySessions(date);
  const phraseId = useMalaPhrase()?.id ?? null;
  const isFuture = date > useToday();
  const [editor, setEditor] = useState<{ title: string; session: PracticeSession } | null>(null);

  function addSession(): void {
    const session = { ...createBlankSession(createId(), date, Date.now()), phraseId };
    setEditor({ title: t("log.add"), session });
  }

  if (isFuture && !sessions?.length) return null;
  return (
    <>
      <RowGroup title={title ?? t("common.screens.practice")}>
        {!sessions && <Spinner />}
        {sessions?.length === 0 && (
          <AppText color="muted" style={styles.padded}>
            {t("log.emptyDay")}
          </AppText>
        )}
        {sessions?.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            onEdit={() => setEditor({ title: t("log.edit"), session })}
            onDelete={() => deleteSession(session)}
          />
        ))}
        {/* Rows that load later would move the button from under a finger. */}
        {sessions && !isFuture && (
          <PillButton
            variant="washed"
            glyph="plus"
            label={t("log.add")}
            onPress={addSession}
            style={styles.padded}
            testID="session-add"
          />
        )}
      </RowGroup>
      {editor && (
        <SessionSheet
          title={editor.title}
          original={editor.session}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ padded: { marginVertical: SPACE.md } });
