import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MessageCard } from "@/components/ui/message-card/MessageCard";
import { Page } from "@/components/ui/page/Page";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { Spinner } from "@/components/ui/spinner/Spinner";
import { useDocument } from "@/hooks/useDocument";
import { usePracticeTotals } from "@/hooks/usePracticeTotals";
import { useServices } from "@/hooks/useRuntime";
import { usePracticeDate } from "@/hooks/useToday";
import { type Accumulation, ACCUMULATIONS_DOCUMENT } from "@/store/accumulations";

import { computeProgress } from "../lib/computeProgress";
import { AccumulationCard } from "./AccumulationCard";
import { AccumulationSheet } from "./AccumulationSheet";

const DEFAULT_FIELDS = { phraseId: null, targetCount: 100_000, openingCount: 0 };

export function AccumulationsScreen() {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { value: accumulations, isLoaded } = useDocument(ACCUMULATIONS_DOCUMENT);
  const totalsByDate = usePracticeTotals();
  const today = usePracticeDate();
  const [editedAccumulation, setEditedAccumulation] = useState<Accumulation | null>(null);

  return (
    <Page
      title={t("accumulations.title")}
      parentRoute="/practice"
      footer={
        <PillButton
          size="large"
          glyph="plus"
          label={t("accumulations.add")}
          onPress={() =>
            setEditedAccumulation({ ...DEFAULT_FIELDS, id: createId(), startDate: today })
          }
          testID="accumulation-add"
        />
      }
      testID="accumulations-screen"
    >
      {(!isLoaded || !totalsByDate) && <Spinner />}
      {isLoaded && accumulations.length === 0 && (
        <MessageCard
          glyph="mala"
          title={t("accumulations.emptyTitle")}
          message={t("accumulations.emptyMessage")}
          testID="accumulations-empty"
        />
      )}
      {totalsByDate &&
        accumulations.map((accumulation) => (
          <AccumulationCard
            key={accumulation.id}
            accumulation={accumulation}
            progress={computeProgress(accumulation, totalsByDate, today)}
            onEdit={() => setEditedAccumulation(accumulation)}
          />
        ))}
      {editedAccumulation && (
        <AccumulationSheet
          accumulation={editedAccumulation}
          onClose={() => setEditedAccumulation(null)}
        />
      )}
    </Page>
  );
}
