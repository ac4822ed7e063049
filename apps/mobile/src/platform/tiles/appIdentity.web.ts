/** A browser names the site by itself, in the Referer header. */
export function identifyApp(): Record<string, string> {
  return {};
}
