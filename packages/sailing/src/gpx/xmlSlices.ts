import { GpxError } from "./gpxError";

const SLICE_CHARS = 16 * 1024;
const DEEPEST_NESTING = 32;
const CUT_OFF = "The file is cut off before its end.";

/** An element that holds only text (1), a closing tag (2), an opening tag (3), or the start of other markup. */
const MARKUP =
  /<(?:([^\s<>/!?]+)>[^<]*<\/\1>|\/([^\s<>]+)\s*>|([^\s<>/!?]+)(?=[\s/>])[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*){0,99}>|!--|!\[CDATA\[|[!?]?)/g;
const ENDINGS: Record<string, string> = { "<!--": "-->", "<![CDATA[": "]]>", "<?": "?>", "<!": ">" };

export interface XmlSlice {
  /** Well-formed by itself. */
  xml: string;
  /** How many of its first tags only reopen elements that began in an earlier slice. */
  reopened: number;
  progress: number;
}

/**
 * Cuts a document into small ones, leaving out elements that hold nothing `wanted`.
 * fast-xml-parser cannot pause, and accepts cut-off or mismatched tags, so the nesting is checked here.
 */
export function* sliceXml(text: string, wanted: ReadonlySet<string>): Generator<XmlSlice> {
  const isWanted = (name: string): boolean => wanted.has(name.slice(name.indexOf(":") + 1));
  const markup = new RegExp(MARKUP);
  const open: string[] = [];
  /** The tags of the innermost open elements, held back until something wanted turns up in them. */
  const unwritten: string[] = [];
  let xml = "";
  let reopened = 0;
  let sliceStart = 0;
  let textStart = 0;

  const write = (piece: string): void => {
    xml += unwritten.length > 0 ? unwritten.splice(0).join("") + piece : piece;
  };

  for (let match = markup.exec(text); match; match = markup.exec(text)) {
    const tag = match[0];
    const between = match.index > textStart ? text.slice(textStart, match.index) : "";
    if (between && open.length > 0 && unwritten.length === 0 && between.trim()) write(between);

    if (match[1]) {
      if (isWanted(match[1])) write(tag);
    } else if (match[2]) {
      if (open.pop() !== match[2]) throw brokenAt(text, match.index);
      if (unwritten.pop() === undefined) write(tag);
    } else if (match[3]) {
      const empty = tag.endsWith("/>");
      if (!empty && open.push(match[3]) > DEEPEST_NESTING)
        throw new GpxError("Its XML is nested too deeply.");
      if (isWanted(match[3])) write(tag);
      else if (!empty) unwritten.push(tag);
    } else {
      markup.lastIndex = endOfOtherMarkup(text, match.index, tag);
      if (tag === "<![CDATA[" && unwritten.length === 0) write(text.slice(match.index, markup.lastIndex));
    }
    textStart = markup.lastIndex;

    if (textStart - sliceStart >= SLICE_CHARS) {
      const written = open.slice(0, open.length - unwritten.length);
      const closing = written.reduce((tags, name) => `</${name}>${tags}`, "");
      yield { xml: xml + closing, reopened, progress: textStart / text.length };
      xml = written.map((name) => `<${name}>`).join("");
      reopened = written.length;
      sliceStart = textStart;
    }
  }
  if (open.length > 0) throw new GpxError(CUT_OFF);
  yield { xml, reopened, progress: 1 };
}

function endOfOtherMarkup(text: string, start: number, opening: string): number {
  const ending = ENDINGS[opening];
  const end = text.indexOf(ending ?? ">", start + opening.length);
  if (end < 0) throw new GpxError(CUT_OFF);
  if (!ending) throw brokenAt(text, start);
  return end + ending.length;
}

function brokenAt(text: string, index: number): GpxError {
  return new GpxError(`Its XML is broken at line ${text.slice(0, index).split(/\r\n?|\n/).length}.`);
}
