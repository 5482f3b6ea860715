export function LayoutScreen() {
  return null;
}
