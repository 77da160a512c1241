export const DEFAULT_API_PORT = 8787;
export const DEFAULT_EXPO_PORT = 8081;
