export function ImageImportScreen() {
  return null;
}
