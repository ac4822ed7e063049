import type { CourseInput, EndpointInput, ErrorCode } from "@tackwake/contracts";

/** A part of a trip, in server time. It is read from the database when the upload is sent. */
export interface TrackExcerpt {
  tripId: string;
  fromT: number;
  toT: number;
  /** Server time minus fix time. */
  offsetMs: number;
}

/** Every upload carries an id generated on the phone, so the server stores a retry once. */
export interface UploadPayloads {
  saveCourse: CourseInput;
  deleteCourse: { id: string; name: string };
  /** Sends the trip's deletion or expiry, then the best remaining time on each course, as they are at that moment. */
  syncTrip: { tripId: string; courseIds: string[] };
  completeEntry: {
    raceId: string;
    tripId: string;
    retiredAt: number | null;
    track: TrackExcerpt | null;
  };
  endShare: Omit<EndpointInput<"endShare">, "track"> & { track: TrackExcerpt | null };
}

export type UploadType = keyof UploadPayloads;

export type Upload = {
  [Type in UploadType]: {
    id: string;
    userId: string;
    type: Type;
    payload: UploadPayloads[Type];
    /** Set once the server has refused it. It then stays in the queue, unsent, until the user dismisses it. */
    refusal?: ErrorCode;
  };
}[UploadType];
