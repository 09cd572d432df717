import { setStringAsync } from "expo-clipboard";

import type { Sharing } from "./sharing";

async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === "AbortError";
    if (!isCancelled) throw error;
  }
}

export function createDeviceSharing(): Sharing {
  return { copyText: setStringAsync, shareText: "share" in navigator ? shareText : null };
}
