const USUAL_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/;
const ANY_ISO_TIME =
  /^(\d{4})-?(\d\d)-?(\d\d)[T ](\d\d):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)? ?(?:Z|UTC|GMT)?(?:([+-]\d\d):?(\d\d)?)?$/i;

/** An ISO 8601 time in any spelling, UTC unless it names a zone. NaN if it is anything else. */
export function readTime(text: string): number {
  if (USUAL_TIME.test(text)) return Date.parse(text);
  const parts = ANY_ISO_TIME.exec(text.trim());
  if (!parts) return NaN;
  // Respelled in the one form that every engine must read. Luxon takes forty times as long.
  const [
    ,
    year,
    month,
    day,
    hour,
    minute,
    second = "00",
    fraction = "",
    zoneHour = "+00",
    zoneMinute = "00",
  ] = parts;
  const millis = fraction.padEnd(3, "0").slice(0, 3);
  return Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}.${millis}${zoneHour}:${zoneMinute}`);
}

/** Also takes the decimal comma that programs write under a German locale. NaN if it is no number. */
export function readNumber(text: string | undefined): number {
  return Number(text) || (text?.trim() ? Number(text.replace(",", ".")) : NaN);
}
