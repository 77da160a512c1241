import type { ConfigContext, ExpoConfig } from 'expo/config';

const RELEASE_BUILD_PROFILES = ['preview', 'production'];
const API_URL_PATTERN = /^https:\/\/\S*[^\s/]$/;

/** Stops a release build that would ship without an HTTPS API address. */
export default function validateConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const buildProfile = process.env.EAS_BUILD_PROFILE ?? '';
  const isReleaseBuild = process.env.NODE_ENV === 'production' || RELEASE_BUILD_PROFILES.includes(buildProfile);
  if (isReleaseBuild && !API_URL_PATTERN.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL without a trailing slash, received "${apiUrl}"`);
  }
  return config;
}
