import AxeBuilder from "@axe-core/playwright";
import jsQR from "jsqr";
import { readFile } from "node:fs/promises";
import { expect, type Locator, type Page } from "@playwright/test";
import { PNG } from "pngjs";
import { gpx, trk } from "../support/gpxText";

const HEAT = { blue: 0x1e6be6, green: 0x12a150, yellow: 0xf5c400, orange: 0xf57a00, red: 0xe02b2b };

/** One sailor's app, and the simulator panel beside it. */
export class Phone {
  readonly app: Locator;
  readonly panel: Locator;

  constructor(readonly page: Page) {
    this.app = page.getByRole("main");
    this.panel = page.getByRole("complementary", { name: "Simulator" });
  }

  getControl(name, role = "button") {
    return this.app.getByRole(role, { name, exact: true });
  }

  tapControl(name, role?) {
    return this.getControl(name, role).click();
  }

  getText(text) {
    return this.app.getByText(text).filter({ visible: true });
  }

  expectText(text, options?) {
    return expect(this.getText(text).first()).toBeVisible(options);
  }

  async openTab(name) {
    await this.tapControl(name, "tab");
    await expect(this.getControl(name, "tab")).toHaveAttribute("aria-selected", "true");
  }

  async chooseFromMenu(name) {
    await this.tapControl("More");
    await this.tapControl(name, "menuitem");
  }

  getFigure(label) {
    return this.app.getByRole("group", { name: new RegExp(`^${label}: `) }).last();
  }

  async readFigure(label) {
    return parseFloat((await this.getFigure(label).getAttribute("aria-label")).split(": ")[1]);
  }

  async clickPanel(...labels) {
    for (const label of labels) {
      await this.panel.getByText(label, { exact: true }).click();
      await expect(this.panel.locator("[aria-busy=true]")).toHaveCount(0);
    }
  }

  getPanelSection(name) {
    return this.panel.getByRole("group", { name, exact: true });
  }

  fillField(label, text) {
    return this.getControl(label, "textbox").fill(text);
  }

  async enterLiveCode(code) {
    await this.openTab("Live");
    await this.fillField("Six-digit code", code);
    await this.getControl("Six-digit code", "textbox").press("Enter");
  }

  async readInvitationCode() {
    return (await this.getFigure("Code").getAttribute("aria-label")).replace(/\D/g, "");
  }

  /** Scans the invitation's QR code. */
  async readInvitationLink() {
    const { data, width, height } = PNG.sync.read(
      await this.getControl("QR code of the link", "img").screenshot(),
    );
    return jsQR(new Uint8ClampedArray(data), width, height).data;
  }

  async tapMap(mapName, [xFraction, yFraction]) {
    const map = this.getControl(mapName, "region").locator("canvas");
    const { width, height } = await map.boundingBox();
    await map.click({ position: { x: xFraction * width, y: yFraction * height } });
  }

  async expectAccessible() {
    const axe = new AxeBuilder({ page: this.page })
      .include("[role=main]")
      .withTags(["wcag2a", "wcag2aa", "wcag21aa"]);
    const listViolations = async () =>
      (await axe.analyze()).violations.map(
        ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, "")}`,
      );
    // Polling lets a fade finish, during which contrast is low.
    await expect.poll(listViolations).toEqual([]);
  }

  async pickFile(open: () => Promise<void>, content, name = "track.gpx", mimeType = "application/gpx+xml") {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), open()]);
    await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
  }

  async downloadFile(button) {
    const [download] = await Promise.all([this.page.waitForEvent("download"), this.tapControl(button)]);
    return readFile(await download.path());
  }

  async importGpx(content, name?) {
    await this.openTab("Trips");
    await this.pickFile(() => this.tapControl("Import GPX"), content, name);
  }

  async setRoute(fixes) {
    await this.pickFile(() => this.panel.getByText("GPX file…").click(), gpx(trk(fixes)));
    await expect(this.panel).toContainText("waits for Start");
  }

  async startRecording() {
    await this.tapControl("Start");
    await expect(this.getControl("Stop")).toBeVisible();
  }

  async playRouteToEnd() {
    // At ×100, a short delay before the route begins would add minutes to the trip.
    await expect(this.panel).not.toContainText("waits for Start");
    await this.clickPanel("×100");
    await expect(this.panel).toContainText("is sailed to its end");
    await this.clickPanel("×1");
  }

  async stopAndSave(retention = "Permanent") {
    await this.tapControl("Stop");
    await this.tapControl(retention, "radio");
    await this.tapControl("Save");
    await expect(this.getControl("Export GPX")).toBeVisible();
  }

  async recordTrip(fixes, retention?) {
    await this.setRoute(fixes);
    await this.startRecording();
    await this.playRouteToEnd();
    await this.stopAndSave(retention);
  }

  async dragWithin(target: Locator, [fromX, fromY], [toX, toY]) {
    const { x, y, width, height } = await target.boundingBox();
    await this.page.mouse.move(x + fromX * width, y + fromY * height);
    await this.page.mouse.down();
    await this.page.mouse.move(x + toX * width, y + toY * height, { steps: 10 });
    await this.page.mouse.up();
  }

  /** The speed colours that are really drawn on a map, from left to right, without its legend. */
  async readHeatColours(mapName) {
    const { data, width, height } = PNG.sync.read(await this.getControl(mapName, "region").screenshot());
    const found = new Set();
    for (let x = 0; x < width; x++) {
      for (let y = 0; y < height - 60; y++) {
        const colour = data.readUIntBE((y * width + x) * 4, 3);
        for (const name in HEAT) if (HEAT[name] === colour) found.add(name);
      }
    }
    return [...found];
  }
}
