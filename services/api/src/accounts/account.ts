import type { Handler } from "../context";
import { updateRaceExclusively } from "../races/raceTransaction";

export const getAccount: Handler<"getAccount"> = async (_, { user }) => user;

export const updateAccount: Handler<"updateAccount"> = async ({ storage }, { user, input }) => {
  await storage.accounts.updateUser(user.id, input);
  return { ...user, ...input };
};

export const deleteAccount: Handler<"deleteAccount"> = async (context, { user, now }) => {
  const { storage } = context;
  // The user row goes last, so that the request can be repeated after a failure.
  for (const raceId of await storage.races.listRaceIdsOfUser(user.id)) {
    await updateRaceExclusively(context, raceId, async (stores, { race, entries }) => {
      const entry = entries.find(({ userId }) => userId === user.id);
      if (entry) await stores.tracks.deleteTrack(entry.trackId);
      if (entry) await stores.races.deleteEntry(entry);
      if (race.hostId === user.id) await stores.races.updateRace(raceId, { hostId: null });
    });
  }
  await storage.runExclusive(user.id, async (stores) => {
    for (const { roomId } of await stores.shares.listShares("ownerId", user.id)) {
      await stores.rooms.setClosingTime(roomId, now);
      await stores.publishMessages([{ type: "roomChanged", roomId }]);
    }
    await stores.courses.markPrivateCoursesDeleted(user.id, now);
    await stores.courses.purgeDeletedCourses();
    await stores.accounts.deleteUser(user.id);
    await stores.publishMessages([{ type: "tokenRevoked", userId: user.id }]);
  });
  return {};
};
