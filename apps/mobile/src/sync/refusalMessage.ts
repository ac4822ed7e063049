import { type Message, messages } from "../messages/catalogue";
import { API_ERROR_MESSAGES } from "../messages/errors";
import type { Upload } from "./uploads";

function describeUpload({ type, payload }: Upload): string {
  switch (type) {
    case "saveCourse":
      return `The course “${payload.name}”`;
    case "deleteCourse":
      return `Deleting “${payload.name}”`;
    case "syncTrip":
      return "Your course time";
    case "completeEntry":
      return "Your race track";
    case "endShare":
      return "The end of your shared trip";
  }
}

export function getRefusalMessage(upload: Upload): Message {
  return messages.uploadRefused(describeUpload(upload), API_ERROR_MESSAGES[upload.refusal!].title);
}
