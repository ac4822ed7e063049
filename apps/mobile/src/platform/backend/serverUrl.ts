import { config } from "../../config";

/** app.config.js refuses a native build without EXPO_PUBLIC_API_URL. The default is where `npm start` listens. */
export const SERVER_URL = config.apiUrl ?? "http://localhost:8080";
