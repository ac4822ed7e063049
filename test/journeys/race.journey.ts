import { expect, test } from "./fixtures";

/** Waits for the join, which takes long on a slow machine and longer while another phone loads. */
async function joinRace(phone, boatCount) {
  await phone.tapControl("Join the race");
  await expect(phone.getText("GPS ready")).toHaveCount(boatCount, { timeout: 60_000 });
}

async function startSequence(host) {
  await host.tapControl("Start sequence");
  await host.tapControl("Start now");
  await host.expectText(/Gun at \d/);
}

const LAGGING_BOATS_QUERY = `
  SELECT track_id FROM race_entries AS entry JOIN races ON races.id = race_id
  WHERE state <> 'finished' AND finish_t IS NULL
    AND NOT EXISTS (SELECT FROM positions WHERE track_id = entry.track_id AND t > $1)`;

/** Returns a function that skips the clock a minute at a time, as fast as the boats keep up, until `host` shows a text. */
function createClockSkipper(host, database) {
  let skippedMs = 0;
  return async function skipUntil(text) {
    while ((await host.getText(text).count()) === 0) {
      expect(skippedMs, `time skipped while waiting for ${text}`).toBeLessThan(3_600_000);
      await host.clickPanel("+1 min");
      skippedMs += 60_000;
      const targetT = Date.now() + skippedMs - 5000;
      await expect
        .poll(() => database.query(LAGGING_BOATS_QUERY, [targetT]), { timeout: 60_000 })
        .toEqual([]);
      const racingBoats = await database.query("SELECT FROM race_entries WHERE finish_t IS NULL");
      if (racingBoats.length === 0) await host.expectText(text);
    }
  };
}

async function readBoatRows(phone, ownName) {
  const rows = await phone.getControl("Boats", "group").getByRole("button").all();
  const labels = await Promise.all(rows.map((row) => row.getAttribute("aria-label")));
  return labels.map((label) => label.replace("You", ownName)).sort();
}

test("live race: a host, a sailor and a spectator go through a recall to the same results, the replay and a second race", async ({
  newPhone,
  database,
}) => {
  test.setTimeout(600_000);
  const host = await newPhone();
  const skipUntil = createClockSkipper(host, database);
  await host.clickPanel("Anna", "Publish sample courses");
  await host.openTab("Courses");
  await host.tapControl("Community", "radio");
  await host.getText("Wednesday Triangle").click();
  await host.tapControl("Host Live Race");
  const code = await host.readInvitationCode();
  await host.expectAccessible();
  const link = await host.readInvitationLink();
  await host.tapControl("Close");
  await joinRace(host, 1);

  const sailor = await newPhone();
  await sailor.clickPanel("Ben", "Clock 90 s fast");
  await sailor.enterLiveCode(code);
  await sailor.expectText("Anna runs this race");
  await joinRace(sailor, 2);
  const spectator = await newPhone({ url: link });
  await spectator.expectText("Sign in to join or watch this race.");
  await spectator.clickPanel("Clara");
  await expect(spectator.getText("GPS ready")).toHaveCount(2);

  await test.step("a general recall reaches a locked phone", async () => {
    await sailor.clickPanel("Locked");
    await startSequence(host);
    await expect(sailor.getPanelSection("Spoken")).toContainText("Minuten");
    await skipUntil(/Racing \d/);
    await host.chooseFromMenu("General recall");
    await host.tapControl("General recall");
    await expect(sailor.getPanelSection("Spoken")).toContainText("Allgemeiner Rückruf");
    await spectator.expectText("General recall");
    await sailor.clickPanel("Locked");
  });

  await test.step("a reload returns to the race", async () => {
    await startSequence(host);
    await sailor.page.reload();
    await expect(sailor.getFigure("(To|Over) line")).toBeVisible();
  });

  await test.step("all three see the same results", async () => {
    await skipUntil("Mark 1 · Leave to port");
    await host.expectAccessible();
    await skipUntil("Race over");
    const expectedRows = [
      expect.stringMatching(/^1, (Anna|Ben), \d+:\d\d$/),
      expect.stringMatching(/^2, (Anna|Ben), \d+:\d\d, \+/),
    ];
    await expect.poll(() => readBoatRows(host, "Anna")).toEqual(expectedRows);
    const results = await readBoatRows(host, "Anna");
    await expect.poll(() => readBoatRows(sailor, "Ben")).toEqual(results);
    await expect.poll(() => readBoatRows(spectator, "Clara")).toEqual(results);
  });

  await test.step("a finished race that is opened again shows its boats", async () => {
    await spectator.page.reload();
    await expect(spectator.getControl("Map of the race", "region")).toContainText(/Anna|Ben/);
  });

  await test.step("the replay works offline", async () => {
    await sailor.tapControl("Replay");
    await expect(sailor.getControl("Play")).toBeVisible();
    await sailor.tapControl("Back");
    await sailor.clickPanel("Airplane mode");
    await sailor.tapControl("Replay");
    await sailor.dragWithin(sailor.getControl("Replay position", "slider"), [0.1, 0.5], [0.5, 0.5]);
    await expect(sailor.getFigure("Race time")).toHaveAccessibleName(/: [2-6]:\d\d/);
    await expect(sailor.getControl("Map of the race", "region")).toContainText("You");
    await sailor.expectAccessible();
    const pausedTime = await sailor.getFigure("Race time").textContent();
    await sailor.tapControl("Play");
    await expect(sailor.getFigure("Race time")).not.toHaveText(pausedTime);
    await sailor.tapControl("Back");
    await sailor.clickPanel("Airplane mode", "Locked");
  });

  await test.step("the second race takes the locked phone along", async () => {
    await host.tapControl("Race again");
    await spectator.expectText(/Race 2 · .* · 2 boats/);
    await startSequence(host);
    await skipUntil("Race over");
    await expect
      .poll(() => readBoatRows(spectator, "Clara"))
      .toContainEqual(expect.stringMatching(/^[12], Ben, \d+:\d\d/));
  });
});

test("one click in the panel starts a race of a dozen boats to join", async ({ phone }) => {
  await phone.clickPanel("Anna", "Start a race to join");
  await phone.enterLiveCode(/\d{6}/.exec(await phone.getPanelSection("Other sailors").innerText())[0]);
  await phone.tapControl("Join the race");
  await phone.expectText("13 boats");
  await expect(phone.getFigure("To the start")).toBeVisible();
});
