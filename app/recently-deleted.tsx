export function RecentlyDeletedScreen() {
  return null;
}
