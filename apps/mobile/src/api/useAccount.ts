import type { User } from "@tackwake/contracts";
import { useStore } from "zustand";
import { provided } from "../platform/provided";
import type { Account } from "./account";

export const [AccountContext, useAccount] = provided<Account>("Account");

/** Null when signed out. */
export function useUser(): User | null {
  return useStore(useAccount().state, ({ session }) => session?.user ?? null);
}
