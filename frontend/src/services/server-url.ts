import Constants from 'expo-constants';

export function getServerUrl(): string {
  const publicUrl: unknown = Constants.expoConfig?.extra?.publicUrl;
  if (typeof publicUrl !== 'string')
    throw new Error('PUBLIC_URL was not set when the app was built');
  return new URL(publicUrl).origin;
}
