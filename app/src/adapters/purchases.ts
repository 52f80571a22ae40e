import { Linking, Platform } from 'react-native';
import RevenueCat, {
  PURCHASES_ERROR_CODE,
  STORE_REPLACEMENT_MODE,
  type CustomerInfo,
  type PurchasesError,
  type PurchasesStoreProduct,
  type StoreProductChangeInfo,
} from 'react-native-purchases';
import type { Purchases } from '../ports/purchases';

/** Runs on first use, so that a user who never looks at the plans sends nothing to RevenueCat. */
function configureSdk(): void {
  const apiKey: unknown =
    Platform.OS === 'ios' ? process.env.EXPO_PUBLIC_REVENUECAT_IOS_KEY : process.env.EXPO_PUBLIC_REVENUECAT_ANDROID_KEY;
  if (typeof apiKey !== 'string' || apiKey === '') {
    throw new Error(`EXPO_PUBLIC_REVENUECAT_${Platform.OS.toUpperCase()}_KEY was not set when the app was built`);
  }
  RevenueCat.configure({ apiKey });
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
  let isConfigured = false;

  function ensureConfigured(): void {
    if (!isConfigured) configureSdk();
    isConfigured = true;
  }

  return {
    async getPrice(productId) {
      ensureConfigured();
      return (await fetchProduct(productId)).priceString;
    },
    async purchaseProduct({ billingId, productId }) {
      ensureConfigured();
      const { customerInfo } = await RevenueCat.logIn(billingId);
      const product = await fetchProduct(productId);
      try {
        await RevenueCat.purchaseStoreProduct(product, getProductChange(customerInfo));
        return 'completed';
      } catch (error) {
        const { code } = error as PurchasesError;
        if (code === PURCHASES_ERROR_CODE.PURCHASE_CANCELLED_ERROR) return 'cancelled';
        if (code === PURCHASES_ERROR_CODE.PAYMENT_PENDING_ERROR) return 'pending';
        throw error;
      }
    },
    async restorePurchases(billingId) {
      ensureConfigured();
      await RevenueCat.logIn(billingId);
      await RevenueCat.restorePurchases();
    },
    async openManagementPage(managementUrl) {
      await Linking.openURL(managementUrl);
    },
  };
}
