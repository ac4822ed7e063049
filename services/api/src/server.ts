import { join } from "node:path";
import { createHttpSmsSender, createSmtpMailer } from "./accounts/gateways";
import { buildApp } from "./app";
import { parseSettings } from "./settings";
import { openPostgresStorage } from "./stores/postgres/postgresStorage";

const WEB_DIRECTORY = join(import.meta.dirname, "../../../apps/mobile/dist");

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const { SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN } = settings;
  const context = {
    storage: await openPostgresStorage(settings.DATABASE_URL),
    clock: Date,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    smsSender: SMS_GATEWAY_URL ? createHttpSmsSender(SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN) : null,
  };
  const app = await buildApp(context, {
    logger: { level: settings.LOG_LEVEL },
    trustProxy: settings.TRUSTED_PROXIES,
    webDirectory: WEB_DIRECTORY,
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void app.close());
}

startServer().catch((error: NodeJS.ErrnoException) => {
  console.error(`The server did not start.\n${error.message || error.code}`);
  process.exit(1);
});
