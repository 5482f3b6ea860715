export const butterfly = {
  title: 'Butterfly orders',
  loopsAt: 'Loops from %{name}',
  loop: 'Loop %{letter}',
  orders: 'Orders',
  sameLength: 'Every order has the same legs: %{summary}.',
  create: { one: 'Create %{count} course', other: 'Create %{count} courses' },
  created: { one: '%{count} course created.', other: '%{count} courses created.' },
  noLoops: {
    title: 'No loops in this course',
    message:
      'A butterfly is a line course that returns to one control after each of two or more loops, such as 40, 31, 32, 40, 33, 34, 40.',
    action: 'Edit the course',
  },
  help: {
    title: 'Butterfly tips',
    tips: [
      {
        heading: 'Why orders',
        body: 'Runners who start together take the loops in different orders, so they cannot follow each other, and all run the same legs.',
      },
      {
        heading: 'Making loops',
        body: 'Add the central control again after each loop. The start can be the centre too. At most 24 orders are made.',
      },
      {
        heading: 'Later changes',
        body: 'Each order is an ordinary course. Moving a control moves it in all of them; after changing a loop, delete the set and create it again.',
      },
    ],
  },
};
