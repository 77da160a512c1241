import type { ConfigContext, ExpoConfig } from 'expo/config';

const RELEASE_BUILD_PROFILES = ['preview', 'production'];

/** Stops a release build that would ship without an HTTPS API address. */
export default function validateConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { NODE_ENV, EAS_BUILD_PROFILE = '', EXPO_PUBLIC_API_URL = '' } = process.env;
  const isReleaseBuild = NODE_ENV === 'production' || RELEASE_BUILD_PROFILES.includes(EAS_BUILD_PROFILE);
  if (isReleaseBuild && !/^https:\/\/\S*[^\s/]$/.test(EXPO_PUBLIC_API_URL)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL without a trailing slash, received "${EXPO_PUBLIC_API_URL}"`,
    );
  }
  return config;
}
