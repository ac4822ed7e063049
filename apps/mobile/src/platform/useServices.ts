import { useStore } from "zustand";
import { provided } from "./provided";
import type { Services } from "./services";

export const [ServicesContext, useServices] = provided<Services>("Services");

export function useOnline(): boolean {
  return useStore(useServices().device.state, ({ online }) => online);
}
