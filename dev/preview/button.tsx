import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { mount } from './mount';

/** The baseline of test/bench/touch.ts: one responder view on an empty page. */
function BaselineButton() {
  const [pressed, setPressed] = useState(false);

  return (
    <View
      testID="target/baseline"
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setPressed(true)}
      onResponderRelease={() => setPressed(false)}
      style={[styles.button, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: 96, height: 96, backgroundColor: 'teal' },
  pressed: { transform: [{ scale: 0.94 }] },
});

void mount(<BaselineButton />);
