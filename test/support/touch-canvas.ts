import { act, screen, within } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

/**
 * Moves one finger along `viewPoints` on a ZoomableView; a single point is a tap. It calls the
 * gesture's handlers, because `fireGestureHandler` cannot send touch events.
 */
export async function touchCanvas(viewPoints, label = 'Map canvas') {
  const canvas = await screen.findByLabelText(label);
  const getHandlers = () => within(canvas).UNSAFE_getByType(GestureDetector).props.gesture.handlers;
  const stateManager = { activate: () => {}, end: () => getHandlers().onFinalize() };
  const sendTouch = (handlerName, point, numberOfTouches) =>
    act(async () => {
      const touches = [{ id: 0, ...point }];
      const event = { allTouches: touches, changedTouches: touches, numberOfTouches };
      getHandlers()[handlerName](event, stateManager);
    });

  await sendTouch('onTouchesDown', viewPoints[0], 1);
  for (const point of viewPoints.slice(1)) await sendTouch('onTouchesMove', point, 1);
  await sendTouch('onTouchesUp', viewPoints.at(-1), 0);
}
