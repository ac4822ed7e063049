import { spawn } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import { DEV_FOLDER, EXPO_CLI, QUIET_EXPO } from "./expo";

const { values } = parseArgs({
  options: { port: { type: "string", default: process.env.PORT ?? "8081" }, phone: { type: "boolean" } },
});
const address = `http://localhost:${values.port}`;

/** The page answers long before its script is built. */
async function untilBundled(): Promise<void> {
  for (;;) {
    const page = await fetch(address).then(
      (reply) => reply.text(),
      () => "",
    );
    const script = /<script src="([^"]+)"/.exec(page)?.[1];
    if (script) return void (await (await fetch(new URL(script, address))).arrayBuffer());
    await sleep(500);
  }
}

const reach = values.phone ? ["--dev-client", "--lan"] : ["--localhost"];
const expo = spawn(process.execPath, [EXPO_CLI, "start", "--web", "--port", values.port, ...reach], {
  cwd: DEV_FOLDER,
  env: { ...process.env, ...QUIET_EXPO },
  stdio: ["ignore", values.phone ? "inherit" : "ignore", "inherit"],
});
expo.on("exit", (code) => process.exit(code ?? 0));
for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));

console.log("Building the app. The first time takes about half a minute.");
void untilBundled().then(() => console.log(`Tackwake is running at ${address}`));
