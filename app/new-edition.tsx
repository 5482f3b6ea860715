export function NewEditionScreen() {
  return null;
}
