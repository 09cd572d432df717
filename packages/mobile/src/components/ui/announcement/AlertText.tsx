import type { ComponentProps } from "react";
import { Platform } from "react-native";

import { AppText } from "../app-text/AppText";
import { Announcement } from "./Announcement";

/** A screen reader speaks it as it appears or changes. Phones ignore `aria-live` on text. */
export function AlertText(props: ComponentProps<typeof AppText> & { children: string }) {
  return (
    <>
      <AppText role="alert" aria-live="polite" {...props} />
      {Platform.OS !== "web" && <Announcement text={props.children} />}
    </>
  );
}
