import type { Size } from '@unaga/core';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent without affecting the parent's layout, and passes that size to `children`. */
export function AutoSizer({ children }: { children(size: Size): ReactNode }) {
  const viewRef = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  function measureView() {
    viewRef.current?.measure((_x, _y, measuredWidth, measuredHeight) => {
      setWidth(Math.ceil(measuredWidth));
      setHeight(Math.ceil(measuredHeight));
    });
  }
  // `measure` is synchronous in a layout effect, so the first frame is not blank.
  useLayoutEffect(measureView, []);

  return (
    <View ref={viewRef} onLayout={measureView} style={StyleSheet.absoluteFill}>
      {width > 0 && height > 0 && children({ width, height })}
    </View>
  );
}
