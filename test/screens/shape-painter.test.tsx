import { render, screen } from '@testing-library/react-native';
import { G, Path } from 'react-native-svg';

import { ShapeList } from '@/components/drawing/shape-painter';

const LINE = { kind: 'path', data: 'M0 0H9', stroke: '#000000', strokeWidth: 1 };

const buildGroup = (transform, ...shapes) => ({ kind: 'group', transform, shapes });
const getPathProps = () => screen.UNSAFE_getByType(Path).props;

test('a group without a clip adds no native view', () => {
  render(<ShapeList shapes={[buildGroup([2, 0, 0, 2, 0, 0], LINE)]} />);
  expect(screen.UNSAFE_queryAllByType(G)).toEqual([]);
});

test('a path takes the transforms of its groups, innermost first', () => {
  const shifted = buildGroup([1, 0, 0, 1, 5, 7], LINE);
  render(<ShapeList shapes={[buildGroup([2, 0, 0, 2, 100, 0], shifted)]} />);
  expect(getPathProps().transform).toEqual([2, 0, 0, 2, 110, 14]);
});

test('a path whose group loses its transform is reset to the identity', () => {
  render(<ShapeList shapes={[buildGroup([2, 0, 0, 2, 0, 0], LINE)]} />);
  screen.rerender(<ShapeList shapes={[buildGroup(undefined, LINE)]} />);
  expect(getPathProps().transform).toEqual([1, 0, 0, 1, 0, 0]);
});

test('the minimum stroke width allows for the scale of a clipped group', () => {
  const clip = { x: 0, y: 0, width: 50, height: 50 };
  const page = { ...buildGroup([0.5, 0, 0, 0.5, 0, 0], LINE), clip };
  render(<ShapeList shapes={[page]} minStrokeWidth={2} />);
  expect(getPathProps().strokeWidth).toBe(4);
});
