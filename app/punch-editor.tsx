export function PunchEditorScreen() {
  return null;
}
