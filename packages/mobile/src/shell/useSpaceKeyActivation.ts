/** iOS and Android already activate the focused control with the space key. */
export function useSpaceKeyActivation(): void {}
