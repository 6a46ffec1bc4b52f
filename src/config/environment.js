/** Reads the production settings, or throws an error that names each missing one. */
export function readEnvironment() {
  // Expo inlines a variable only where it is written as `process.env.EXPO_PUBLIC_…`.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_BUGSNAG_API_KEY: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  };
  const missingNames = Object.keys(variables).filter((name) => !variables[name]?.trim());
  if (missingNames.length > 0) throw new Error(`Missing environment variables: ${missingNames.join(', ')}`);
  return {
    firebaseConfig: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    bugsnagApiKey: variables.EXPO_PUBLIC_BUGSNAG_API_KEY,
  };
}
