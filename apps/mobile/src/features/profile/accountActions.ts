import type { CourseRepository } from "../courses/courseRepository";
import type { SoloCourse } from "../courses/soloCourse";
import type { FeatureContext } from "../featureContext";
import type { ShareSession } from "../live/shareSession";
import type { RaceSession } from "../race/raceSession";

export interface AccountActions {
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

interface AccountFeatures extends FeatureContext {
  courseRepository: CourseRepository;
  soloCourse: SoloCourse;
  raceSession: RaceSession;
  shareSession: ShareSession;
}

/** Leaving an account also ends what was running under it. The recording and the trips stay. */
export function createAccountActions(features: AccountFeatures): AccountActions {
  const { account, uploads, courseRepository, soloCourse, raceSession, shareSession } = features;

  async function endActivities(): Promise<void> {
    await shareSession.stopSharing("sharingStopped");
    await raceSession.leaveRace();
    await soloCourse.selectCourse(null);
  }

  return {
    async signOut() {
      await endActivities();
      // What cannot be sent now waits for this user's next sign-in.
      await uploads.flushUploads();
      await account.signOut();
    },

    async deleteAccount() {
      const deletedUserId = account.getUserId()!;
      await account.deleteAccount();
      await endActivities();
      await uploads.removeUploads(({ userId }) => userId === deletedUserId);
      await courseRepository.cache.deleteResponses(deletedUserId);
    },
  };
}
