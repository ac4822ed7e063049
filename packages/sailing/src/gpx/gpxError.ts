export const LARGEST_GPX_MB = 20;
export const LARGEST_GPX_BYTES = LARGEST_GPX_MB * 1024 * 1024;

/** A file that cannot be imported. `message` and `reason` are both written for the sailor. */
export class GpxError extends Error {
  constructor(
    readonly reason: string,
    message = "Not a valid GPX track.",
  ) {
    super(message);
  }
}

/** Call it before reading the file. */
export function checkGpxSize(sizeBytes: number): void {
  if (sizeBytes <= LARGEST_GPX_BYTES) return;
  throw new GpxError(
    "Split it, or export fewer tracks, and import the parts.",
    `This file is larger than ${LARGEST_GPX_MB} MB.`,
  );
}
