export function AnswerCardScreen() {
  return null;
}
