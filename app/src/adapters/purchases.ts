import { Linking, Platform } from 'react-native';
import RevenueCat, {
  PURCHASES_ERROR_CODE,
  STORE_REPLACEMENT_MODE,
  type CustomerInfo,
  type PurchasesStoreProduct,
  type StoreProductChangeInfo,
} from 'react-native-purchases';
import type { Purchases } from '../ports/purchases';
import { hasErrorCode } from './error-code';

/**
 * Runs at launch, so that the SDK completes a purchase that was approved or paid while the app was closed.
 * In a build without a key the SDK stays unconfigured, and its methods reject.
 */
function configureSdk(): void {
  const apiKey: unknown =
    Platform.OS === 'ios' ? process.env.EXPO_PUBLIC_REVENUECAT_IOS_KEY : process.env.EXPO_PUBLIC_REVENUECAT_ANDROID_KEY;
  if (typeof apiKey === 'string' && apiKey !== '') RevenueCat.configure({ apiKey });
}

async function fetchProduct(productId: string): Promise<PurchasesStoreProduct> {
  const [product] = await RevenueCat.getProducts([productId]);
  if (product === undefined) throw new Error(`the store has no product with productId=${productId}`);
  return product;
}

/** Google Play bills both subscriptions unless it is told which one to replace. The App Store uses their group. */
function getProductChange({ entitlements }: CustomerInfo): StoreProductChangeInfo | null {
  const entitlement = Object.values(entitlements.active).find(({ store }) => store === 'PLAY_STORE');
  if (entitlement === undefined) return null;
  return {
    oldProductIdentifier: entitlement.productIdentifier,
    replacementMode: STORE_REPLACEMENT_MODE.WITH_TIME_PRORATION,
  };
}

export function createNativePurchases(): Purchases {
  configureSdk();

  return {
    async getPrice(productId) {
      return (await fetchProduct(productId)).priceString;
    },
    async purchaseProduct({ billingId, productId }) {
      const { customerInfo } = await RevenueCat.logIn(billingId);
      const product = await fetchProduct(productId);
      try {
        await RevenueCat.purchaseStoreProduct(product, getProductChange(customerInfo));
        return 'completed';
      } catch (error) {
        if (hasErrorCode(error, PURCHASES_ERROR_CODE.PURCHASE_CANCELLED_ERROR)) return 'cancelled';
        if (hasErrorCode(error, PURCHASES_ERROR_CODE.PAYMENT_PENDING_ERROR)) return 'pending';
        throw error;
      }
    },
    async restorePurchases(billingId) {
      await RevenueCat.logIn(billingId);
      await RevenueCat.restorePurchases();
    },
    async openManagementPage(managementUrl) {
      await Linking.openURL(managementUrl);
    },
  };
}
