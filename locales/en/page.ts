export const page = {
  notToScale: 'Not to scale',
  timeLimit: 'Time limit %{value} min',
  allControls: 'All controls',
  approximate: 'about %{value}',
  solution: 'Solution',
  north: 'N',
};
