export function ReprintScreen() {
  return null;
}
