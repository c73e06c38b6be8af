import type { Ownership, ProductId } from '@/domain/entitlement';

export interface Product {
  id: ProductId;
  /** As the store spells it for this account, with its currency. */
  price: string;
}

/** `pending` awaits a parent's approval or a slow payment; `onChange` reports how it ends. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed';

/** An error is not an answer: it must never read as "owns nothing". */
export type StoreAnswer = Ownership | 'couldNotCheck';

export interface Billing {
  /** A pretend store that charges nothing. Screens say so. */
  readonly isSandbox: boolean;
  /** The store's page for managing subscriptions. */
  readonly manageUrl: string | null;
  /** Rejects when the store cannot be reached. */
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  /** Returns the owned products, and may ask the user to sign in. Rejects when the store cannot be reached. */
  restore(): Promise<ProductId[]>;
  getEntitlement(): Promise<StoreAnswer>;
  /** Fires when a purchase changes outside `purchase`: an approval, a renewal, a refund. */
  onChange(listener: () => void): () => void;
}
