import { useState } from 'react';

/** `useState` for an object, with a setter that merges `changes` into it. */
export function useObjectState<State extends object>(
  initialState: State | (() => State),
): [State, (changes: Partial<State>) => void] {
  const [state, setState] = useState(initialState);
  const updateState = (changes: Partial<State>) =>
    setState((current) => ({ ...current, ...changes }));
  return [state, updateState];
}
