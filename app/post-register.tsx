export function PostRegisterScreen() {
  return null;
}
