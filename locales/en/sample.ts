export const sample = {
  name: 'Willow Park',
  courses: { short: 'Short', long: 'Long', score: 'Score', star: 'Star', butterfly: 'Butterfly' },
};
