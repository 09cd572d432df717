import type { ViewProps } from "react-native";

/** Hidden children keep their layout, so that showing them costs only a paint. */
export type HideableViewProps = Pick<ViewProps, "children" | "style"> & { isHidden: boolean };
