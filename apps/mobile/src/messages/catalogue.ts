/** What happened, and what to do about it. */
export interface Message {
  tone: "problem" | "warning" | "news";
  title: string;
  advice?: string;
}

const problem = (title: string, advice: string): Message => ({ tone: "problem", title, advice });
const warning = (title: string, advice: string): Message => ({ tone: "warning", title, advice });
const news = (title: string, advice?: string): Message => ({ tone: "news", title, advice });

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export const messages = {
  unexpected: problem("That did not work.", "Nothing was changed. Try again."),

  storageFull: problem("This device's storage is full.", "Free some space, then try again."),
  newerDatabase: problem("Your trips were saved by a newer Tackwake.", "Update the app to open them."),
  openInAnotherTab: problem("Tackwake is open in another tab.", "Close that tab, then try again."),
  needsHttps: problem("This page is not secure.", "Open it with https:// to record and keep trips."),

  locationUnasked: news(
    "Tackwake needs your location to record.",
    "Your track stays on this device unless you share it.",
  ),
  locationDenied: problem("Location access is off.", "Allow location for Tackwake in Settings."),
  locationDeniedInBrowser: problem(
    "Location access is off.",
    "Allow location in this site's browser settings.",
  ),
  locationApproximate: problem(
    "Your location is only approximate.",
    "Turn on Precise Location for Tackwake in Settings.",
  ),
  locationSwitchedOff: problem("Location is switched off.", "Turn on Location Services in Settings."),
  locationWouldNotStart: problem("GPS did not start.", "Keep Tackwake open and try again."),
  screenOnOnly: warning(
    "Recording works only while the screen is on.",
    "Set location to “Always” to record from your pocket.",
  ),
  screenOnOnlyInBrowser: warning("Recording works only while the screen is on.", "Keep this tab in front."),
  noPosition: problem(
    "No GPS position for over a minute.",
    "Give the phone a clear view of the sky. The trip goes on.",
  ),
  trackNotStored: problem(
    "Your track is not being saved.",
    "Free some storage and keep Tackwake open. It holds the positions and keeps trying.",
  ),
  tripInterrupted: warning("This recording was interrupted.", "Save it, or keep recording the same trip."),

  nothingRecorded: warning("There was no track to save.", "Wait for a GPS position, then start again."),
  tripDeleted: news("Trip deleted."),
  tripGone: news("This trip is no longer here.", "It was deleted, or its 48 hours are over."),
  alreadyImported: news("Already imported.", "This track is in your trips."),
  imported: (trips: number, skippedPoints: number): Message =>
    news(
      `Imported ${counted(trips, "trip")}.`,
      skippedPoints > 0
        ? `Left out ${counted(skippedPoints, "point")} with no readable time or position.`
        : undefined,
    ),
} satisfies Record<string, Message | ((...details: never[]) => Message)>;
