/** iOS and Android run one instance of the app, so nothing else writes its storage. */
export function useBrowserTabSync(): void {}
