import { z } from "zod";
import { createTextSchema, idSchema, secretSchema, timestampSchema } from "./primitives";

export const unitPrefSchema = z.enum(["kn", "kmh"]);
export type UnitPref = z.infer<typeof unitPrefSchema>;

export const displayNameSchema = createTextSchema(2, 24);

export const userSchema = z.object({
  id: idSchema,
  displayName: displayNameSchema,
  unitPref: unitPrefSchema,
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: secretSchema, user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

const mailAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "This address is too long.")
  .pipe(z.email({ pattern: z.regexes.html5Email, error: "Enter an address like anna@example.org." }));

/** Accepts the usual spellings and returns E.164. */
const phoneNumberSchema = z
  .string()
  .max(40, "This number is too long.")
  .overwrite((text) => text.replace(/\(0\)|[\s()./-]/g, "").replace(/^00/, "+"))
  .regex(/^\+[1-9]\d{6,14}$/, "Enter the number with its country code, like +49 170 1234567.");

export const recipientSchema = z.discriminatedUnion("channel", [
  z.object({ channel: z.literal("mail"), address: mailAddressSchema }),
  z.object({ channel: z.literal("sms"), address: phoneNumberSchema }),
]);
export type Recipient = z.infer<typeof recipientSchema>;
