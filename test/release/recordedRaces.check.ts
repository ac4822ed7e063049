import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { during, getFinishPlace, MINUTE_MS } from "@tackwake/sailing";
import { expect, test } from "vitest";
import { readRecordedRace } from "../../dev/commands/recordedRace";
import { openRace } from "../support/apiSteps";
import { startTestServer, waitUntil } from "../support/testServer";

/** A directory of race directories in the format of `npm run score`. The recordings are not in the repository. */
const { RECORDED_RACES } = process.env;

async function playThroughSocket(directory) {
  const { course, gunT, fixesByBoat } = readRecordedRace(directory);
  const server = await startTestServer("postgres", { clock: { t: gunT - 5 * MINUTE_MS } });
  const race = await openRace(server, [...fixesByBoat.keys()], course);
  await race.submitDecision({ type: "startSequence", sequenceLengthS: 300 });
  await waitUntil(() => expect(race.sailors[0].getRaceRoom().race.gunT).toBe(gunT));

  const tracks = [...fixesByBoat.values()];
  const endT = Math.max(...tracks.map((fixes) => fixes.at(-1).t));
  for (let fromT = server.clock.t; fromT < endT; fromT += MINUTE_MS) {
    server.clock.t = fromT + MINUTE_MS;
    await Promise.all(
      race.sailors.map((sailor, index) => sailor.sendFixes(during(tracks[index], fromT + 1, server.clock.t))),
    );
  }
  const { entries } = await race.readRoom();
  return Object.fromEntries(entries.map((entry) => [entry.displayName, getFinishPlace(entry, entries)]));
}

test.skipIf(!RECORDED_RACES)(
  "recorded races get the same places through the socket as from `npm run score`",
  async () => {
    for (const name of readdirSync(RECORDED_RACES)) {
      const directory = join(RECORDED_RACES, name);
      const scored = JSON.parse(
        execFileSync("npm", ["run", "-s", "score", "--", directory], { encoding: "utf8" }),
      );
      expect(await playThroughSocket(directory), name).toEqual(
        Object.fromEntries(scored.map(({ boat, place }) => [boat, place])),
      );
    }
  },
);
