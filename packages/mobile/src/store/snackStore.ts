import { create } from "zustand";

type SnackMessage = { text: string; action?: { label: string; onPress: () => void } };

export const useSnackStore = create<{ message: SnackMessage | null }>(() => ({ message: null }));

export function showSnack(message: SnackMessage): void {
  useSnackStore.setState({ message });
}

export function hideSnack(): void {
  useSnackStore.setState({ message: null });
}
