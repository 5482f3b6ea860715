export function CourseImportScreen() {
  return null;
}
