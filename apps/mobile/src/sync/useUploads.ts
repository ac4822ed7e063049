import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useUser } from "../api/useAccount";
import { provided } from "../platform/provided";
import type { UploadQueue } from "./uploadQueue";
import type { Upload } from "./uploads";

export const [UploadQueueContext, useUploadQueue] = provided<UploadQueue>("UploadQueue");

/** The signed-in user's pending and refused uploads, oldest first. */
export function useUploads(): Upload[] {
  const user = useUser();
  return useStore(
    useUploadQueue().state,
    useShallow(({ uploads }) => uploads.filter(({ userId }) => userId === user?.id)),
  );
}
