import { ResetDataGroup } from "@/features/backup/components/ResetDataGroup";
import { ChantingSettings } from "@/features/chanting/components/ChantingSettings";
import { LogSettings } from "@/features/log/components/LogSettings";
import { SettingsScreen } from "@/features/settings/components/SettingsScreen";
import { VisitorSettings } from "@/features/visitors/components/VisitorSettings";

export default function SettingsRoute() {
  return (
    <SettingsScreen>
      <ChantingSettings />
      <VisitorSettings />
      <LogSettings />
      <ResetDataGroup />
    </SettingsScreen>
  );
}
