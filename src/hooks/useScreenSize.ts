import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;
const MIN_REGULAR_WIDTH = 360;

/** Measured in units of the text size, so large text counts as a smaller screen. */
export function useScreenSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    height,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
  };
}
