import { useEffect, useState } from "react";

import { useIsForeground } from "@/hooks/useIsForeground";
import { useServices } from "@/hooks/useRuntime";

import {
  findMissingPermission,
  requestBellPermission,
  type BellPermission,
} from "../store/bellPermissions";

export function useMissingPermission() {
  const { notifier } = useServices();
  const isForeground = useIsForeground();
  const [missingPermission, setMissingPermission] = useState<BellPermission | null>(null);

  // The user may have just returned from the system settings.
  useEffect(() => {
    if (isForeground) void findMissingPermission(notifier).then(setMissingPermission);
  }, [notifier, isForeground]);

  async function requestPermission(permission: BellPermission): Promise<void> {
    await requestBellPermission(notifier, permission);
    setMissingPermission(await findMissingPermission(notifier));
  }

  return { missingPermission, requestPermission };
}
