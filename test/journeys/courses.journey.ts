import { expect, test } from "./fixtures";

const MAP_NAME = "Map of the new course";
const COURSE_NAME = `<b>"Förde" & 'Bucht' ⛵`;
const DISPLAY_NAME = "<i>O'Neil</i> 🌊";

async function signInByMail(phone, address) {
  await phone.getControl("Sign in").first().click();
  await phone.fillField("Email address", address);
  await phone.tapControl("Send code");
  await phone.expectText("We sent a code");
  await expect(phone.getPanelSection("Inbox")).toContainText(address);
  await phone.fillField("Sign-in code", /\d{6}/.exec(await phone.getPanelSection("Inbox").innerText())[0]);
  await phone.expectAccessible();
  await phone.tapControl("Continue");
}

async function createAccount(phone) {
  await phone.expectText("GPS ±");
  await phone.openTab("Courses");
  await signInByMail(phone, "anna@example.org");
  await phone.fillField("Display name", DISPLAY_NAME);
  await phone.tapControl("Save");
  await phone.expectText("Create your first course.");
}

async function drawCourse(phone, finishKind) {
  await phone.tapControl("New course");
  await expect(phone.getControl(MAP_NAME, "region").getByLabel("Scale: 200 m")).toBeVisible();
  for (const point of [
    [0.35, 0.65],
    [0.65, 0.65],
    [0.5, 0.4],
  ])
    await phone.tapMap(MAP_NAME, point);
  if (finishKind === "a separate finish line") {
    await phone.tapControl("Finish", "radio");
    for (const point of [
      [0.05, 0.55],
      [0.25, 0.6],
    ])
      await phone.tapMap(MAP_NAME, point);
  }
  await phone.tapControl("Name and save");
  await phone.fillField("Course name", COURSE_NAME);
  await phone.expectAccessible();
  await phone.tapControl("Save");
  await phone.expectText("Mark 1 · Leave to port");
}

async function raceSoloUntil(phone, text) {
  await phone.tapControl("Race Solo");
  await expect(phone.getControl("Stop")).toBeVisible();
  await phone.clickPanel("×100");
  await phone.expectText(text, { timeout: 60_000 });
  await phone.clickPanel("×1");
  await phone.stopAndSave();
}

for (const finishKind of ["a separate finish line", "the start line reused"]) {
  test(`acceptance 6: a course with ${finishKind} is timed, and the time is on the leaderboard`, async ({
    phone,
  }) => {
    await createAccount(phone);
    await drawCourse(phone, finishKind);
    await raceSoloUntil(phone, "Finished in");
    const courseTime = (await phone.getFigure("Course time").getAttribute("aria-label")).split(": ")[1];
    expect(courseTime).toMatch(/^[1-9]:\d\d$/);
    await phone.expectAccessible();
    await phone.tapControl("Leaderboard");
    await expect(
      phone.app.getByRole("group", { name: `Rank 1: ${DISPLAY_NAME} (you), ${courseTime}` }),
    ).toBeVisible();
    await phone.expectText(COURSE_NAME);
  });

  test(`acceptance 7: skipping the mark of a course with ${finishKind} gives no time`, async ({ phone }) => {
    await createAccount(phone);
    await drawCourse(phone, finishKind);
    await phone.clickPanel("Skip the marks");
    await raceSoloUntil(phone, "Mark 1 not rounded");
    await phone.expectText("Mark 1 not rounded");
    await expect(phone.getFigure("Course time")).toBeHidden();
    await phone.tapControl("Leaderboard");
    await phone.expectText("No times yet.");
  });
}

test("an invalid course says what is wrong", async ({ phone }) => {
  await phone.clickPanel("Anna");
  await phone.openTab("Courses");
  await phone.tapControl("New course");
  await phone.tapControl("Place at my position");
  await phone.expectText("Tap its other end");
  await phone.tapControl("Name and save");
  await phone.expectText("The start line needs two points.");
});

test("a course made offline survives a reload, and uploads when the network returns", async ({
  phone,
  database,
}) => {
  await createAccount(phone);
  await phone.clickPanel("Airplane mode");
  await drawCourse(phone, "the start line reused");
  await phone.page.reload();
  await phone.openTab("Courses");
  await phone.expectText("Waiting to upload");
  await phone.expectText("No connection to the server.");
  await phone.expectAccessible();
  await phone.clickPanel("Airplane mode");
  await expect(phone.getText("Waiting to upload")).toBeHidden();
  expect(await database.query("SELECT name FROM courses")).toEqual([{ name: COURSE_NAME }]);
});

test("a 401 leads to sign-in, and back to the same course", async ({ phone, database }) => {
  await createAccount(phone);
  await drawCourse(phone, "the start line reused");
  await expect(phone.getText("Waiting to upload")).toBeHidden();
  await database.query("DELETE FROM tokens");
  await phone.tapControl("Host Live Race");
  await phone.expectText("Sign in to see this course.");
  await signInByMail(phone, "anna@example.org");
  await phone.expectText("Mark 1 · Leave to port");
  await phone.expectAccessible();
});

test("community courses are found by name", async ({ phone }) => {
  await phone.clickPanel("Anna", "Publish sample courses");
  await phone.openTab("Courses");
  await phone.tapControl("Community", "radio");
  await phone.expectText("Wednesday Triangle");
  await phone.app.getByPlaceholder("Search").fill("forde");
  await expect(phone.getText("Wednesday Triangle")).toBeHidden();
  await phone.expectText("Förde sprint");
  await phone.expectAccessible();
});

test("deleting the account keeps the trips", async ({ phone, database }) => {
  await phone.clickPanel("Anna", "Load sample trips");
  await phone.openTab("Profile");
  await phone.expectAccessible();
  await phone.tapControl("Delete account");
  await phone.tapControl("Delete");
  await phone.expectText("Your account is deleted.");
  expect(await database.query("SELECT id FROM users")).toEqual([]);
  await phone.openTab("Trips");
  await phone.expectText("Sunday drift");
  await phone.expectAccessible();
});
