export function LessonPackScreen() {
  return null;
}
