import { PLAN_PRODUCT_IDS, type Checkout } from '@wind-band/contract/plans';
import type { TestServer } from '../../server/test-server';

/** A store that completes each purchase through the fake payment provider. Override a method to change an outcome. */
export function createFakePurchases(server: TestServer) {
  return {
    getPrice: jest.fn(async (productId: string) => (productId === PLAN_PRODUCT_IDS.partLeader ? '¥300' : '¥980')),
    purchaseProduct: jest.fn(async (checkout: Checkout) => {
      await server.paymentProvider.routes.request('/store/purchases', {
        method: 'POST',
        body: JSON.stringify(checkout),
      });
      return 'completed';
    }),
    restorePurchases: jest.fn(async () => {}),
    openManagementPage: jest.fn(async () => {}),
  };
}
