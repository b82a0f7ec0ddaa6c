/** Returns the API's address, which Expo inlines from `EXPO_PUBLIC_API_URL` at build time. */
export function getApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string')
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  return apiUrl;
}
