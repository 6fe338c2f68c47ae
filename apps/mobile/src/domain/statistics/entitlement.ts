import { z } from 'zod';

/** The id of the non-consumable product in both stores. */
export const STATISTICS_PRODUCT_ID = 'statistics_unlock';

export const entitlementSchema = z.object({
  productId: z.string().default(STATISTICS_PRODUCT_ID),
  unlocked: z.boolean().default(false),
  /** A parent or the payment provider has yet to approve the purchase. */
  isAwaitingApproval: z.boolean().default(false),
  purchasedAt: z.string().nullable().default(null),
  lastVerifiedAt: z.string().nullable().default(null),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
