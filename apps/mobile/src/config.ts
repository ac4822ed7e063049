/** Settings fixed at build time. Expo puts them in the bundle, so none may be secret. */
export const config = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL || null,
  googleTilesKey: process.env.EXPO_PUBLIC_GOOGLE_TILES_KEY || null,
  androidCertSha1: process.env.EXPO_PUBLIC_ANDROID_CERT_SHA1 || null,
  openMeteoUrl: process.env.EXPO_PUBLIC_OPEN_METEO_URL || null,
  openMeteoKey: process.env.EXPO_PUBLIC_OPEN_METEO_KEY || null,
};
