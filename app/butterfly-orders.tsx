export function ButterflyOrdersScreen() {
  return null;
}
