export const ENTITLEMENT_STATUSES = ["none", "active", "expired", "pending"] as const;

export type Entitlement = {
  adFree: boolean;
  status: (typeof ENTITLEMENT_STATUSES)[number];
  /** ISO 8601 instants. */
  expiresAt: string | null;
  lastCheckedAt: string;
};

/** `price` is the store's own localised text for one month. */
export type Product = { id: string; price: string };

/** Each method rejects when the store cannot be reached. */
export type BillingService = {
  getProducts: () => Promise<Product[]>;
  purchase: (productId: string) => Promise<Entitlement | "cancelled">;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
};

export const NO_ENTITLEMENT: Entitlement = {
  adFree: false,
  status: "none",
  expiresAt: null,
  lastCheckedAt: new Date(0).toISOString(),
};
