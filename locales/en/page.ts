export const page = {
  notToScale: 'Not to scale',
  timeLimit: 'Time limit %{value} min',
  solution: 'Solution',
  north: 'N',
};
