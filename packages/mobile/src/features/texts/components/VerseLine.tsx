import { useState } from "react";
import { type TextLayoutEvent, useWindowDimensions } from "react-native";

import { ScriptureText, type ScriptureTextProps } from "./ScriptureText";

/**
 * One line of verse with a hanging indent. React Native has no `text-indent`, so whatever wraps
 * past the first line moves into a second, indented text.
 */
export function VerseLine(props: ScriptureTextProps) {
  const { text, fontSize } = props;
  const { width, fontScale } = useWindowDimensions();
  const layoutKey = [width, fontScale, fontSize, text].join();
  const [lineBreak, setLineBreak] = useState({ layoutKey: "", index: 0 });
  const breakIndex = lineBreak.layoutKey === layoutKey ? lineBreak.index : text.length;
  const remainder = text.slice(breakIndex).trimStart();

  function handleTextLayout({ nativeEvent }: TextLayoutEvent): void {
    const [firstLine, secondLine] = nativeEvent.lines;
    if (firstLine?.text && secondLine) setLineBreak({ layoutKey, index: firstLine.text.length });
  }

  return (
    <>
      <ScriptureText
        {...props}
        text={text.slice(0, breakIndex).trimEnd()}
        onTextLayout={handleTextLayout}
      />
      {remainder ? (
        <ScriptureText {...props} text={remainder} style={{ paddingStart: fontSize * fontScale }} />
      ) : null}
    </>
  );
}
