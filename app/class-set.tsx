export function ClassSetScreen() {
  return null;
}
