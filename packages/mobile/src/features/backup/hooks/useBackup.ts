import { useStore } from "zustand";

import { useRuntime } from "@/hooks/useRuntime";

import { type BackupState, getBackupController } from "../store/backupController";

export function useBackupController() {
  return getBackupController(useRuntime());
}

export function useBackupState<Name extends keyof BackupState>(name: Name): BackupState[Name] {
  return useStore(useBackupController().store, (state) => state[name]);
}

export function useIsBackupBusy(): boolean {
  return useStore(useBackupController().store, ({ progress }) => progress !== null);
}
