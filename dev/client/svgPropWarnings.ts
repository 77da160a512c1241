const NATIVE_PROP_PATTERN = /^(accessible|onStartShouldSetResponder|onResponder\w+)$/;

/**
 * The body map's library sets native-only props that react-native-svg forwards to the DOM. React's development
 * build logs an error that names each prop, and Expo's error toast would then cover the drill's buttons.
 */
export function suppressSvgPropWarnings(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    const namesNativeProp = values.some((value) => typeof value === 'string' && NATIVE_PROP_PATTERN.test(value));
    if (!namesNativeProp) logError(...values);
  };
}
