import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../../constants/theme';

/** What a control lies on ('page', 'card' or 'dark'), so that it can stand out from it. */
export const Surface = createContext('page');
export const useSurface = () => useContext(Surface);

export const ColumnWidth = createContext(sizes.column);

/** The style that centres content in the screen's column. */
export function useColumn() {
  return { width: '100%', maxWidth: useContext(ColumnWidth), alignSelf: 'center' };
}

/** Whether the window is narrow for its text: a small phone, or a usual one with large text. */
export function useNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.narrow;
}

/** Set by whatever sits between the content and the home bar: a tab bar or a footer. */
export const BottomClearance = createContext(null);

export function useBottomClearance() {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomClearance) ?? bottom;
}

/** The container style of a screen's scrolling content. */
export function useContentStyle() {
  return {
    ...useColumn(),
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.lg + useBottomClearance(),
  };
}
