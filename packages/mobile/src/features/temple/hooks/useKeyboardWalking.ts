/** Phones walk by touch. The browser implementation is in `useKeyboardWalking.web.ts`. */
export function useKeyboardWalking(): void {}
