export const page = {
  notToScale: 'Not to scale',
  timeLimit: 'Time limit %{value} min',
  allControls: 'All controls',
  solution: 'Solution',
  north: 'N',
};
