import { z } from "zod";

function createUrlSchema(protocol: RegExp, example: string): z.ZodString {
  const error = `expected a URL like ${example}`;
  return z.string({ error }).regex(protocol, { error });
}

const settingsSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:\/\//, "postgres://user:password@host/database"),
  SMTP_URL: createUrlSchema(/^smtps?:\/\/./, "smtps://user:password@host"),
  MAIL_FROM: z.string({ error: "expected a sender like Tackwake <sign-in@example.org>" }).includes("@"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  SMS_GATEWAY_URL: createUrlSchema(/^https?:\/\/./, "https://host/send").optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(",").map((address) => address.trim()))
    .pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "expected IP addresses or CIDR ranges")),
    )
    .optional(),
  LOG_LEVEL: z.enum(["error", "warn", "info"]).default("info"),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every missing or invalid variable. An empty value counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmpty = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(nonEmpty));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join("\n"));
  return data;
}
