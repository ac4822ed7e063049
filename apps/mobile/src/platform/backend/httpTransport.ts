import { SOCKET_PATH } from "@tackwake/contracts";
import axios from "axios";
import { type BackendTransport, NetworkError } from "./backendTransport";

export function createHttpTransport(serverUrl: string, SocketClass: typeof WebSocket): BackendTransport {
  const baseUrl = serverUrl.replace(/\/$/, "");
  const http = axios.create({ baseURL: baseUrl, validateStatus: null });
  return {
    baseUrl,

    async sendRequest({ method, path, query, body, timeoutMs }, token) {
      const headers = token ? { authorization: `Bearer ${token}` } : {};
      try {
        const response = await http.request({
          method,
          url: path,
          params: query,
          data: body,
          headers,
          timeout: timeoutMs,
        });
        return { status: response.status, body: response.data };
      } catch {
        // The axios error is not kept as the cause, because it holds the token.
        throw new NetworkError("The request got no response");
      }
    },

    openSocket(protocols, { onOpen, onMessage, onClose }) {
      const socket = new SocketClass(baseUrl.replace(/^http/, "ws") + SOCKET_PATH, protocols);
      socket.onopen = onOpen;
      socket.onmessage = ({ data }) => onMessage(String(data));
      socket.onclose = ({ code }) => onClose(code);
      // A close event follows every error.
      socket.onerror = () => undefined;
      return socket;
    },
  };
}
