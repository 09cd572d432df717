import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useRuntime";

export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(false);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}
