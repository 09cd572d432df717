import { memo, useDeferredValue } from "react";
import { StyleSheet } from "react-native";

import { addMonths } from "@/lib/isoMonth";

import { HideableView } from "../ui/hideable-view/HideableView";
import { MonthGrid, type MonthGridProps } from "./MonthGrid";

// React Compiler does not memoize the items of a list one by one.
const MemoizedMonthGrid = memo(MonthGrid);

/** Shows one month and renders its neighbours in the background, so a turn only reveals one. */
export function PreloadedMonthGrids(props: MonthGridProps) {
  const deferredProps = useDeferredValue<MonthGridProps | null>(props, null);
  const preloadedMonths = deferredProps
    ? [-1, 0, 1].map((offset) => addMonths(deferredProps.month, offset))
    : [];

  return [...new Set([props.month, ...preloadedMonths])].sort().map((month) => {
    const isHidden = month !== props.month;
    return (
      <HideableView key={month} isHidden={isHidden} style={isHidden && styles.hidden}>
        <MemoizedMonthGrid {...(isHidden && deferredProps ? deferredProps : props)} month={month} />
      </HideableView>
    );
  });
}

const styles = StyleSheet.create({ hidden: { height: 0 } });
