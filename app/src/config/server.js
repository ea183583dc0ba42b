import Constants from 'expo-constants';

// In development the backend runs on the machine that serves the bundle.
function besideBundler() {
  const { hostUri, extra } = Constants.expoConfig;
  if (!hostUri)
    throw new Error("Set EXPO_PUBLIC_API_URL to the server's address when building the app.");
  return `http://${hostUri.replace(/:\d+$/, '')}:${extra.developmentPort}`;
}

export const serverUrl = (process.env.EXPO_PUBLIC_API_URL || besideBundler()).replace(/\/$/, '');
