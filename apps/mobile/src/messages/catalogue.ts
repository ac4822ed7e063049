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
  backgroundLocationReason: news(
    "Record from your pocket",
    "Tackwake uses your location to record a trip while the app is closed or the screen is off. Choose “Allow all the time” on the next page.",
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

  noConnection: problem("Tackwake cannot reach its server.", "Check your connection, then try again."),
  serverFailed: problem("The server has a problem.", "Try again in a moment."),
  requestRefused: problem("The server refused that.", "Check what you entered, or update the app."),
  notAllowed: problem("This account cannot do that.", "Only the owner or the host can."),
  tooManyTries: problem("Too many tries.", "Wait a while, then try again. A link still works."),
  uploadTooLarge: problem("The track is too long to send.", "The limit is 100,000 positions."),
  uploadRefused: (subject: string, cause: string): Message => problem(`${subject} was not accepted.`, cause),
  cachedData: (ageText: string): Message =>
    warning("No connection to the server.", `This was loaded ${ageText}.`),

  wrongSignInCode: problem("That code is wrong or has expired.", "Check it, or ask for a new one."),
  codeNotSent: problem("The code could not be sent.", "Check the address, then try again."),
  signedOut: warning("You are signed out.", "Sign in to carry on."),
  accountDeleted: news("Your account is deleted.", "The trips on this device are still here."),

  courseGone: news("This course is no longer here.", "Its owner deleted it or made it private."),
  courseLocked: news("This course has been raced.", "Moving anything saves a copy, so its times stay fair."),
  courseSavedAsCopy: news("Saved as a copy.", "The original has been raced, and keeps its times."),
  courseDeleted: news("Course deleted."),
  courseInvalid: (cause: string): Message => problem("This course cannot be sailed.", cause),
  positionUnknown: warning(
    "There is no GPS position yet.",
    "Allow location, and wait for a clear view of the sky.",
  ),
  markNotRounded: (markNumber: number): Message =>
    problem(`Mark ${markNumber} not rounded`, "Go back and round it within 30 m."),
  runFinished: (timeText: string): Message =>
    news(`Finished in ${timeText}`, "Cross the start line for another run. Stop and save to post your time."),
  timeNotVerified: problem(
    "The track does not match the course.",
    "The course was moved after you opened it.",
  ),

  noGermanVoice: warning(
    "This phone has no German voice.",
    "Install one in the speech settings. The buzz and horn still work.",
  ),
  timerWithoutLocation: problem(
    "Nothing will be recorded at the gun.",
    "Allow precise location for Tackwake.",
  ),
  watchTripReceived: news("A trip from your watch is in Trips."),
  watchTripTooLarge: problem("A watch trip is larger than 20 MB.", "It stays on the watch."),
  watchTripNewer: problem(
    "A trip came from a newer watch app.",
    "Update Tackwake. The watch keeps the trip.",
  ),
  watchTripDamaged: problem("A watch trip arrived damaged.", "The watch keeps it and sends it again."),

  wrongLiveCode: problem(
    "No live trip with this code.",
    "Check the six digits with whoever gave them to you.",
  ),
  roomGone: news("This is no longer live.", "A code and its link stop working 10 minutes after the end."),
  reconnecting: problem("Tackwake cannot reach its server.", "It keeps trying. Check your connection."),
  raceNeedsSignIn: news("This code is a race. Sign in to join or watch it."),
  inRace: (courseName: string): Message => news("You are in a live race.", courseName),
  awaitingNextRace: news("The race is over.", "Keep recording to sail the next one."),
  stoppedWhileRacing: problem("Your recording is stopped.", "Keep recording to stay in the race."),
  raceChanged: warning("The race has just changed.", "Look at it again before you decide."),
  raceFull: problem("This race is full.", "It takes 200 boats. You can still watch."),
  raceOver: problem("This race is over.", "Ask the host for the next one."),
  removedFromRace: warning("The host removed you from this race.", "Your trip is still being recorded."),
  overEarly: problem("You were over the line at the gun.", "Go back behind it and start again."),
  racingOffline: warning(
    "No connection.",
    "Your guidance and timing go on. Your track is sent when it returns.",
  ),
  viewerOffline: warning("Your own connection is down.", "What you see may be out of date. Reconnecting…"),
  replayGone: news("There is no replay.", "The fleet's tracks stay for 48 hours on the phones that sailed."),
  sharingEnded: warning("Your trip is no longer shared.", "Tap Share Live for a new code."),

  stoppedBySailor: (timeText: string): Message =>
    news(`Stopped by the sailor at ${timeText}`, "The track stays here for 10 minutes."),
  sharingTurnedOff: warning("Sharing turned off", "The sailor may still be on the water."),
  shareGone: warning("This trip is no longer shared.", "How it ended is not known. Ask the sailor."),
  signalLost: (timeText: string): Message => problem("Signal lost", `No position since ${timeText}`),
  noPositionYet: warning("No position yet", "The sailor's phone has not sent one."),

  copied: news("Copied."),
  photosDenied: problem("Allow photos in Settings.", "Tackwake only reads the photo that you pick."),
  screenFailed: problem("This screen ran into a problem.", "A recording, countdown or race carries on."),
} satisfies Record<string, Message | ((...details: never[]) => Message)>;
