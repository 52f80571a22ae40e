export function createFakePurchases() {
  return {};
}
