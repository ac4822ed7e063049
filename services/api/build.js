import { readFileSync } from "node:fs";
import { build } from "esbuild";

const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

// The workspace packages are TypeScript, so they are bundled. Every other dependency is loaded at run time.
await build({
  entryPoints: ["src/server.ts"],
  outfile: "dist/server.js",
  bundle: true,
  platform: "node",
  format: "esm",
  external: Object.keys(dependencies).filter((name) => !name.startsWith("@tackwake/")),
});
