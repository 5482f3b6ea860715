export const kit = {
  title: 'My kit',
  summary: 'Labels, codes and punches for all controls',
  emptyMessage:
    'Place your controls on the master map, then come back to match them to your flags.',
  copy: 'Copy from another map',
  copyHint: 'Codes, labels and punches',
  noSourceMaps: 'No other map has controls yet',
  copied: 'Kit copied from %{name}',
  copiedInPart: 'Kit copied to %{count} of %{total} controls: %{name} has no more',
  punches: 'Punches',
  assignPunches: 'Give each control its own punch',
  assignPunchesHint: 'Punches that already differ are kept',
  punchesAssigned: 'Each control has its own punch',
  labels: 'Labels',
  labelsNote: 'A label is printed in place of the code.',
  label: 'Label %{first} to %{last}',
  labelled: 'Controls labelled',
  removeLabels: 'Remove labels',
  labelsRemoved: 'Labels removed',
  codes: 'Codes',
  firstCode: 'First code',
  renumber: 'Renumber %{first} to %{last}',
  renumbered: 'Codes now run from %{first} to %{last}',
  unchanged: 'Already done: nothing needed changing',
  help: {
    title: 'My kit tips',
    tips: [
      {
        heading: 'Match the flags in your bag',
        body: 'If your flags say 1 to 20 or A to Z, label the controls the same way. If they carry codes, renumber from your first one. Both follow the order of the current codes.',
      },
      {
        heading: 'Set your kit up once',
        body: '“Copy from another map” brings over its codes, labels and punches. Each code keeps its label and punch. Positions and descriptions stay as they are.',
      },
      {
        heading: 'Punches in one tap',
        body: 'Each control gets a pattern unlike the others, even when turned or mirrored. These suit printed markers. With real needle punches, pick or draw each one on its control.',
      },
      { heading: 'Nothing is final', body: 'Every action here is one step of “Undo”.' },
    ],
  },
};
