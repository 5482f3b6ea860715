export function ControlTableScreen() {
  return null;
}
