import { useEffect, useState } from "react";

import { useDocument } from "@/hooks/useDocument";
import { useServices } from "@/hooks/useRuntime";
import type { BillingService, Product } from "@/services/billing/billingService";

import { ENTITLEMENT_DOCUMENT } from "../store/entitlementDocument";

type PurchaseMessage = "cancelled" | "nothingToRestore" | "storeUnreachable" | null;

export function usePurchase(billing: BillingService) {
  const { network } = useServices();
  const { update } = useDocument(ENTITLEMENT_DOCUMENT);
  const [products, setProducts] = useState<Product[]>([]);
  const [message, setMessage] = useState<PurchaseMessage>(null);
  const [isBusy, setIsBusy] = useState(false);

  useEffect(() => {
    async function loadProducts(): Promise<void> {
      try {
        setProducts(await billing.getProducts());
        setMessage((current) => (current === "storeUnreachable" ? null : current));
      } catch {
        setMessage("storeUnreachable");
      }
    }
    // The monitor reports at once and on each change, so a reconnection retries.
    return network.subscribe(() => void loadProducts());
  }, [billing, network]);

  async function runRequest(request: () => Promise<PurchaseMessage>): Promise<void> {
    setIsBusy(true);
    setMessage(await request().catch(() => "storeUnreachable" as const));
    setIsBusy(false);
  }

  async function purchaseProduct(): Promise<PurchaseMessage> {
    const [product] = await billing.getProducts();
    if (!product) return "storeUnreachable";
    const result = await billing.purchase(product.id);
    if (result === "cancelled") return result;
    await update(() => result);
    return null;
  }

  async function restorePurchase(): Promise<PurchaseMessage> {
    const entitlement = await billing.restore();
    await update(() => entitlement);
    return entitlement.adFree || entitlement.status === "pending" ? null : "nothingToRestore";
  }

  return {
    product: products[0],
    message,
    isBusy,
    subscribe: () => runRequest(purchaseProduct),
    restore: () => runRequest(restorePurchase),
  };
}
