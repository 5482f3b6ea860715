export const card = {
  title: 'Answer card',
  keyBadge: 'ANSWER KEY',
  timeLimit: 'Time limit: %{minutes} min',
  latePenalty: {
    one: 'Penalty: %{count} point per minute late',
    other: 'Penalty: %{count} points per minute late',
  },
  shortPoints: { one: '%{count} pt', other: '%{count} pts' },
  reserveBox: 'R%{number}',
  columns: {
    number: 'No.',
    code: 'Code',
    description: 'Description',
    points: 'Points',
    answer: 'Answer',
    punch: 'Punch',
  },
  fields: {
    name: 'Name',
    class: 'Class',
    start: 'Start',
    finish: 'Finish',
    time: 'Time',
    points: 'Points',
    penalty: 'Penalty',
    total: 'Total',
  },
  punches: 'Punch boxes',
  blank: 'Blank',
  key: 'Answer key',
  style: 'Card style',
  styles: { table: 'Table', grid: 'Grid' },
  exportCard: 'Export this card',
  extent: { one: '%{controls} on %{count} page', other: '%{controls} on %{count} pages' },
  summary: 'Controls on the card: %{controls}',
  empty: {
    title: 'No controls yet',
    body: 'Add controls, and the card fills itself in.',
  },
  help: {
    title: 'Answer card tips',
    tips: [
      {
        heading: 'Blank or answer key',
        body: 'Hand out the blank card. The answer key adds the punch patterns, the answers and any hidden codes, so keep it for marking.',
      },
      {
        heading: 'Table or grid',
        body: 'The table has a row for each control, with its description. The grid is the classic punch card, printed several to a page. On both, the boxes lie along an edge, where a punch can reach.',
      },
      {
        heading: 'Always up to date',
        body: 'The card follows the course. Reorder a control or change a punch, and every card that uses it changes too.',
      },
      {
        heading: 'Score courses',
        body: 'A score card shows the points of each control, with lines for the penalty and the total. Set the time limit and the penalty in the course settings.',
      },
    ],
  },
};
