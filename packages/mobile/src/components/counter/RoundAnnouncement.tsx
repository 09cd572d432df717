import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Announcement } from "../ui/announcement/Announcement";

/** Announces each increase of `roundCount`. Undo and Reset are silent. */
export function RoundAnnouncement({ roundCount }: { roundCount: number }) {
  const { t } = useTranslation();
  const [latest, setLatest] = useState({ roundCount, hasIncreased: false });
  if (roundCount !== latest.roundCount) {
    setLatest({ roundCount, hasIncreased: roundCount > latest.roundCount });
  }
  const text = latest.hasIncreased ? t("common.counter.roundComplete", { round: roundCount }) : "";
  return <Announcement text={text} />;
}
