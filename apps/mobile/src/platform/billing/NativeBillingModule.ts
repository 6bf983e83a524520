export interface ProductPayload {
  productId: string;
  displayPrice: string;
  periodUnit: 'day' | 'week' | 'month' | 'year' | null;
  periodCount: number | null;
}

/** A transaction that StoreKit has verified. */
export interface TransactionPayload {
  productId: string;
  /** ISO 8601. `null` for a one-time purchase. */
  expiresAt: string | null;
  /** Refunded, or withdrawn from Family Sharing. */
  isRevoked: boolean;
  /** Replaced by another subscription of the same group. */
  isUpgraded: boolean;
}

export type PurchasePayload =
  { outcome: 'purchased'; transaction: TransactionPayload } | { outcome: 'pending' | 'canceled' };

export interface SubscriptionStatusPayload {
  /** Subscribed, or in the billing grace period. */
  isEntitled: boolean;
  transaction: TransactionPayload;
}

export interface NativeBillingEvents {
  onTransactionUpdated: object;
}

/**
 * modules/porchlight-billing/ios/PorchlightBillingModule.swift. A rejection's `code` is one of
 * those in StoreErrors.swift, or Expo's code for an unexpected error.
 */
export interface NativeBillingModule {
  addListener(eventName: keyof NativeBillingEvents, listener: () => void): { remove(): void };

  /** Needs the network, and omits unknown ids. */
  getProducts(productIds: string[]): Promise<ProductPayload[]>;
  purchase(productId: string): Promise<PurchasePayload>;
  /** Prompts for the user's App Store credentials. */
  syncPurchases(): Promise<void>;
  /** Reads a local cache, which can be empty for a paying user. Includes the grace period. */
  getCurrentTransactions(): Promise<TransactionPayload[]>;
  /** The newest transaction of each product, even if it is expired or revoked. */
  getLatestTransactions(productIds: string[]): Promise<TransactionPayload[]>;
  /** Needs the network. Covers the whole subscription group of `productId`. */
  getSubscriptionStatuses(productId: string): Promise<SubscriptionStatusPayload[]>;
  showSubscriptionManagement(): Promise<void>;
}
