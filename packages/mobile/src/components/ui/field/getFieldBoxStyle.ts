import { RADIUS, type Theme } from "@/theme/tokens";

/** The outline and fill that mark a form control as editable. */
export function getFieldBoxStyle(colors: Theme["colors"]) {
  return {
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  };
}
