// The library's own mock imports the whole library, hundreds of modules for each test file.
import { useState } from 'react';
import { View } from 'react-native';

export { default as clamp } from 'lodash/clamp';

function createSharedValue(initialValue) {
  const sharedValue = {
    value: initialValue,
    get: () => sharedValue.value,
    set: (value) => Object.assign(sharedValue, { value }),
  };
  return sharedValue;
}

export const useSharedValue = (initialValue) => useState(() => createSharedValue(initialValue))[0];
export const useAnimatedStyle = (getStyle) => getStyle();
export const withTiming = (value) => value;
export const useEvent = jest.fn();
export const setGestureState = jest.fn();

export default { View, createAnimatedComponent: (Component) => Component };
