import { useEffect } from "react";

import { useVisit } from "./useVisit";

// Physical key codes keep W, A, S and D in position on every keyboard layout.
const KEY_CODES = {
  forward: ["KeyW", "ArrowUp"],
  backward: ["KeyS", "ArrowDown"],
  left: ["KeyA"],
  right: ["KeyD"],
  turnLeft: ["ArrowLeft"],
  turnRight: ["ArrowRight"],
};

function isForAnotherControl({ target, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  const isInDialog = target instanceof Element && target.closest("[aria-modal]") !== null;
  return isInDialog || altKey || ctrlKey || metaKey;
}

export function useKeyboardWalking(): void {
  const { setAxes } = useVisit();

  useEffect(() => {
    const pressedCodes = new Set<string>();
    const abortController = new AbortController();
    const { signal } = abortController;

    function getInput(action: keyof typeof KEY_CODES): number {
      return Number(KEY_CODES[action].some((code) => pressedCodes.has(code)));
    }

    function handleKey(event: KeyboardEvent): void {
      if (event.type === "keydown" && !isForAnotherControl(event)) pressedCodes.add(event.code);
      else pressedCodes.delete(event.code);
      setAxes(
        getInput("right") - getInput("left"),
        getInput("forward") - getInput("backward"),
        getInput("turnLeft") - getInput("turnRight"),
      );
    }

    function releaseKeys(): void {
      pressedCodes.clear();
      setAxes(0, 0);
    }

    window.addEventListener("keydown", handleKey, { signal });
    window.addEventListener("keyup", handleKey, { signal });
    window.addEventListener("blur", releaseKeys, { signal });
    return () => {
      abortController.abort();
      releaseKeys();
    };
  }, [setAxes]);
}
