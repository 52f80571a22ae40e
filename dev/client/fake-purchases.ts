import type { Purchases } from '@wind-band/app/src/ports/purchases';
import { PLAN_PRODUCT_IDS } from '@wind-band/contract/plans';
import { Linking } from 'react-native';

/** A store that charges nothing. The stand-in server completes each purchase and sends the callback. */
export function createFakePurchases(standInUrl: string): Purchases {
  return {
    getPrice: (productId) => Promise.resolve(productId === PLAN_PRODUCT_IDS.partLeader ? '¥300' : '¥980'),
    async purchaseProduct(checkout) {
      const response = await fetch(`${standInUrl}/store/purchases`, { method: 'POST', body: JSON.stringify(checkout) });
      if (!response.ok) throw new Error(`the fake store answered status=${response.status}`);
      return 'completed';
    },
    // The fake store keeps each subscription under its billing id already.
    restorePurchases: () => Promise.resolve(),
    async openManagementPage(managementPath) {
      await Linking.openURL(standInUrl + managementPath);
    },
  };
}
