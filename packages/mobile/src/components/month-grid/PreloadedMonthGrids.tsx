import { parseIsoDate } from "@pinegate/calendar/civilDate";
import { memo, useDeferredValue } from "react";
import { StyleSheet } from "react-native";

import { addMonths, getFirstDate, type IsoMonth } from "@/lib/isoMonth";

import { HideableView } from "../ui/hideable-view/HideableView";
import { MonthGrid, type MonthGridProps } from "./MonthGrid";

// React Compiler does not memoize the items of a list one by one.
const MemoizedMonthGrid = memo(MonthGrid);

const GRID_INDEXES = [0, 1, 2];

/** Adjacent months get different grids. Updating a grid is cheaper than mounting a new one. */
function getGridIndex(month: IsoMonth): number {
  return parseIsoDate(getFirstDate(month)).month % GRID_INDEXES.length;
}

/** Shows one month and renders its neighbours in the background, so a turn only reveals one. */
export function PreloadedMonthGrids(props: MonthGridProps) {
  const deferredProps = useDeferredValue<MonthGridProps | null>(props, null);
  const preloadedMonths = deferredProps
    ? [-1, 0, 1].map((offset) => addMonths(deferredProps.month, offset))
    : [];

  return GRID_INDEXES.map((gridIndex) => {
    const month = [props.month, ...preloadedMonths].find(
      (item) => getGridIndex(item) === gridIndex,
    );
    if (!month) return null;
    const isHidden = month !== props.month;
    return (
      <HideableView key={gridIndex} isHidden={isHidden} style={isHidden && styles.hidden}>
        <MemoizedMonthGrid {...(isHidden && deferredProps ? deferredProps : props)} month={month} />
      </HideableView>
    );
  });
}

const styles = StyleSheet.create({ hidden: { height: 0 } });
