import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DURATIONS_MS } from '../constants/tokens';

/**
 * Covers its parent for a moment after it mounts. Otherwise the second tap of a double tap presses
 * the control that the first one put under the finger, such as Cancel in the place of Save.
 */
export function DoubleTapBarrier() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DURATIONS_MS.doubleTap);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
