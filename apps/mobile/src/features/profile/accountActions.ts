import { createQueue } from "../../platform/queue";
import type { CourseRepository } from "../courses/courseRepository";
import type { SoloCourse } from "../courses/soloCourse";
import type { FeatureContext } from "../featureContext";
import type { ShareSession } from "../live/shareSession";
import type { RaceSession } from "../race/raceSession";

export interface AccountActions {
  signOut(): Promise<void>;
  /** Sends what a signed-out user left queued, such as the end of a share, and revokes the token. */
  completeSignOuts(): Promise<void>;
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
  const enqueueRevocation = createQueue();

  async function endActivities(): Promise<void> {
    await shareSession.stopSharing("sharingStopped");
    await raceSession.leaveRace();
    await soloCourse.selectCourse(null);
  }

  function completeSignOuts(): Promise<void> {
    return enqueueRevocation(() =>
      account.revokeTokens((userId, client) => uploads.sendUploadsAs(userId, client)),
    );
  }

  return {
    completeSignOuts,

    async signOut() {
      await endActivities();
      await uploads.flushUploads();
      await account.signOut();
      await completeSignOuts();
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
