import * as v from "valibot";

import {
  type Entitlement,
  ENTITLEMENT_STATUSES,
  NO_ENTITLEMENT,
} from "@/services/billing/billingService";
import type { DocumentDefinition } from "@/store/storedDocument";

export const ENTITLEMENT_DOCUMENT: DocumentDefinition<Entitlement> = {
  keyPrefix: "entitlement/v1",
  schema: v.object({
    adFree: v.boolean(),
    status: v.picklist(ENTITLEMENT_STATUSES),
    expiresAt: v.nullable(v.string()),
    lastCheckedAt: v.string(),
  }),
  defaultValue: NO_ENTITLEMENT,
};
