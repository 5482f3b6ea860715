export const page = {
  notToScale: 'Not to scale',
  allControls: 'All controls',
  solution: 'Solution',
  north: 'N',
  colours: {
    red: 'red',
    orange: 'orange',
    yellow: 'yellow',
    green: 'green',
    blue: 'blue',
    purple: 'purple',
    pink: 'pink',
    brown: 'brown',
    black: 'black',
    white: 'white',
  },
};
