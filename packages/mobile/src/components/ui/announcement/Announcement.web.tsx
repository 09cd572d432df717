import { StyleSheet, Text } from "react-native";

export function Announcement({ text }: { text: string }) {
  return (
    <Text role="status" style={styles.visuallyHidden}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
});
