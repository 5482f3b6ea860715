export function ExerciseScreen() {
  return null;
}
