import { useEffect } from "react";

const CHECKABLE_SELECTOR = "[role=switch], [role=radio], [role=checkbox], [role=tab]";

function handleKeyDown(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  if (event.key !== " " || !target.matches(CHECKABLE_SELECTOR)) return;
  event.preventDefault();
  if (!event.repeat) target.click();
}

/** react-native-web handles the space key for buttons only, but ARIA requires it for these roles. */
export function useSpaceKeyActivation(): void {
  useEffect(() => {
    document.addEventListener("keydown", handleKeyDown);
    return () => document.removeEventListener("keydown", handleKeyDown);
  }, []);
}
