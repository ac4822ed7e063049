import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { formatWatchMessage, parseWatchMessage } from "@tackwake/contracts";
import { CountdownEngine, getRemainingMs } from "@tackwake/sailing";
import { expect, test } from "vitest";

const VECTOR_DIRECTORY = join(import.meta.dirname, "vectors");
const TICK_INTERVAL_MS = 100;

const scenarios = readdirSync(VECTOR_DIRECTORY)
  .filter((fileName) => fileName.endsWith(".json"))
  .flatMap((fileName) => JSON.parse(readFileSync(join(VECTOR_DIRECTORY, fileName), "utf8")));

class VectorRunner {
  private effects = [];
  private engine = this.createEngine();
  private wallOriginT = 1_800_000_000_000;
  private bootAt = 0;
  private previousAt = 0;

  runStep(step) {
    this.effects = [];
    this.performStep(step);
    this.previousAt = step.at;
    const filterEffects = (type) => this.effects.filter((effect) => effect.type === type);
    const countdown = this.engine.getActiveCountdown();
    return {
      cues: filterEffects("cue").map(({ cue }) => `${cue.haptic} ${cue.words}`.trim()),
      gunTimes: filterEffects("startRecording").map(({ gunT }) => gunT),
      sent: filterEffects("send").map(({ message }) => formatWatchMessage(message)),
      remainingMs: countdown && getRemainingMs(countdown, this.getInstant(step.at).uptimeMs),
    };
  }

  private performStep(step) {
    const now = this.getInstant(step.at);
    switch (step.do) {
      case "arm":
        return this.engine.armCountdown("local", step.lengthS, now);
      case "tick":
        return this.engine.handleTick(now);
      case "run":
        for (let at = this.previousAt + TICK_INTERVAL_MS; at <= step.at; at += TICK_INTERVAL_MS) {
          this.engine.handleTick(this.getInstant(at));
        }
        return;
      case "receive": {
        const message = parseWatchMessage(step.message);
        if (message) this.engine.handleMessage(message, now);
        return;
      }
      case "shiftWallClock":
        this.wallOriginT += step.byMs;
        return;
      case "restart": {
        const saved = this.engine.getActiveCountdown();
        this.bootAt = step.at;
        this.engine = this.createEngine();
        if (saved) this.engine.restoreCountdown(saved, this.getInstant(step.at));
        return;
      }
      default:
        return this.engine.performAction(step.do, now);
    }
  }

  private createEngine() {
    return new CountdownEngine((effect) => this.effects.push(effect));
  }

  private getInstant(at) {
    return { uptimeMs: at - this.bootAt, wallT: this.wallOriginT + at };
  }
}

test.each(scenarios)("$name", ({ steps }) => {
  const runner = new VectorRunner();
  for (const step of steps) {
    expect(runner.runStep(step), `${step.do} at ${step.at}`).toEqual({
      cues: step.cues ?? [],
      gunTimes: step.gunT ? [step.gunT] : [],
      sent: step.sent ?? expect.any(Array),
      remainingMs: step.remainingMs,
    });
  }
});
