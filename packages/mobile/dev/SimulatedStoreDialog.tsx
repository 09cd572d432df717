import { Modal, StyleSheet } from "react-native";
import { create } from "zustand";

import { AppText } from "@/components/ui/app-text/AppText";
import { Panel } from "@/components/ui/panel/Panel";
import { PillButton } from "@/components/ui/pill-button/PillButton";

import { PURCHASE_OUTCOMES, type PurchaseOutcome } from "./createSimulatedBilling";

const usePromptStore = create<{ resolve?: (outcome: PurchaseOutcome) => void }>(() => ({}));

export async function promptForOutcome(): Promise<PurchaseOutcome> {
  const outcome = await new Promise<PurchaseOutcome>((resolve) =>
    usePromptStore.setState({ resolve }),
  );
  usePromptStore.setState({ resolve: undefined });
  return outcome;
}

/** Stands in for the app store's payment sheet. */
export function SimulatedStoreDialog() {
  const resolve = usePromptStore((state) => state.resolve);
  if (!resolve) return null;
  return (
    <Modal onRequestClose={() => resolve("cancelled")}>
      <Panel style={styles.dialog}>
        <AppText variant="heading">Simulated store</AppText>
        <AppText>Choose the result of this purchase.</AppText>
        {PURCHASE_OUTCOMES.map((outcome) => (
          <PillButton
            key={outcome}
            variant="washed"
            label={outcome}
            onPress={() => resolve(outcome)}
            testID={`simulated-store-${outcome}`}
          />
        ))}
      </Panel>
    </Modal>
  );
}

const styles = StyleSheet.create({ dialog: { margin: "auto" } });
