import { StyleSheet, View } from "react-native";

import type { PracticeType } from "@/lib/practice/practiceSession";

import { PracticeMark } from "./PracticeMark";

const MARK_SIZE = 7;

/** The marks of one calendar cell. It keeps its height when empty, so that rows stay aligned. */
export function PracticeMarkRow({ types }: { types: PracticeType[] }) {
  return (
    <View style={styles.row}>
      {types.map((type) => (
        <PracticeMark key={type} type={type} size={MARK_SIZE} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 1,
    minHeight: MARK_SIZE,
  },
});
