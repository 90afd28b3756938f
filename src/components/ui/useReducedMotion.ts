import {useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';

// The query is asynchronous, so its result is cached for a modal's first render.
let isReduced = false;

function subscribeToSetting(onChange: () => void) {
  function storeSetting(isEnabled: boolean) {
    isReduced = isEnabled;
    onChange();
  }
  void AccessibilityInfo.isReduceMotionEnabled().then(storeSetting);
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    storeSetting,
  );
  return () => subscription.remove();
}

/** Returns the system's "reduce motion" setting. */
export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isReduced);
}
