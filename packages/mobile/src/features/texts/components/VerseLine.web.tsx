import type { TextStyle } from "react-native";

import { ScriptureText, type ScriptureTextProps } from "./ScriptureText";

const HANGING_INDENT = { paddingInlineStart: "1em", textIndent: "-1em" } as unknown as TextStyle;

export function VerseLine(props: ScriptureTextProps) {
  return <ScriptureText {...props} style={HANGING_INDENT} />;
}
