export function CourseCheckScreen() {
  return null;
}
