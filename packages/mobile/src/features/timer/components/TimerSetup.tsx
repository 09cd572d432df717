import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Columns } from "@/components/ui/columns/Columns";
import { Page } from "@/components/ui/page/Page";
import { Panel } from "@/components/ui/panel/Panel";
import { useBlockReload } from "@/hooks/useBlockReload";
import { useFormatters } from "@/i18n/useFormatters";

import { useTimerSetup } from "../hooks/useTimerSetup";
import { buildTimerForm, parseTimerForm, type TimerForm } from "../lib/timerForm";
import { BellFields } from "./BellFields";
import { DurationPicker } from "./DurationPicker";
import { PresetList } from "./PresetList";
import { SitOptions } from "./SitOptions";
import { StartButton } from "./StartButton";

export function TimerSetup({ otherMeditation }: { otherMeditation: ReactNode }) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  const { config: storedConfig, updateSetup } = useTimerSetup();
  const [editedForm, setEditedForm] = useState<TimerForm | null>(null);
  const form = editedForm ?? buildTimerForm(storedConfig, formatDigits);
  const parsedConfig = parseTimerForm(form);
  // Only a valid form is stored.
  useBlockReload(parsedConfig === null);

  function changeForm(nextForm: TimerForm): void {
    setEditedForm(nextForm);
    const config = parseTimerForm(nextForm);
    if (config) updateSetup({ config });
  }

  return (
    <Page
      title={t("practice.timer.title")}
      parentRoute="/practice"
      width="wide"
      footer={<StartButton config={parsedConfig} />}
      testID="timer-setup"
    >
      {otherMeditation}
      <Columns
        primary={
          <>
            <Panel>
              <DurationPicker form={form} onChange={changeForm} />
            </Panel>
            <PresetList currentForm={form} onSelect={changeForm} />
          </>
        }
        secondary={
          <>
            <Panel>
              <BellFields form={form} onChange={changeForm} />
            </Panel>
            <SitOptions />
          </>
        }
      />
    </Page>
  );
}
