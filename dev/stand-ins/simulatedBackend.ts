import { type BackendTransport, NetworkError } from "@tackwake/mobile/src/platform/backend/backendTransport";

const ABNORMAL_CLOSURE = 1006;

/** Passes everything to `real`, except while `isOffline` returns true. */
export function createSwitchableBackend(real: BackendTransport, isOffline: () => boolean): BackendTransport {
  return {
    baseUrl: real.baseUrl,

    async sendRequest(request, token) {
      if (isOffline()) throw new NetworkError("The simulated phone is offline");
      return real.sendRequest(request, token);
    },

    openSocket(protocols, handlers) {
      if (!isOffline()) return real.openSocket(protocols, handlers);
      setTimeout(() => handlers.onClose(ABNORMAL_CLOSURE));
      return { send: () => undefined, close: () => undefined };
    },
  };
}
