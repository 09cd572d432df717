import { AlertText } from "../announcement/AlertText";
import { AppText } from "../app-text/AppText";

/** Shows `error`, or else `hint`. */
export function FieldMessage({ hint, error }: { hint?: string; error?: string }) {
  if (error) {
    return (
      <AlertText variant="caption" color="critical">
        {error}
      </AlertText>
    );
  }
  if (!hint) return null;
  return (
    <AppText variant="caption" color="muted">
      {hint}
    </AppText>
  );
}
