export function PunchLibraryScreen() {
  return null;
}
