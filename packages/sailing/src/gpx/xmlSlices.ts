import { GpxError } from "./gpxError";

/** A slice ends at whichever limit comes first. Both keep one step to a few milliseconds on a phone. */
const MAX_SLICE_OUTPUT_CHARS = 24 * 1024;
const MAX_SLICE_INPUT_CHARS = 96 * 1024;
const MAX_NESTING_DEPTH = 32;
/** Open elements are repeated in every slice, so their names must stay well below its size. */
const MAX_NAME_LENGTH = 256;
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

function getLocalName(name: string): string {
  return name.slice(name.indexOf(":") + 1);
}

/** `markup` is a tag or a whole text element named `name`. */
function removePrefix(markup: string, name: string): string {
  return name.includes(":") ? markup.replace(/(<\/?)[^:]+:/g, "$1") : markup;
}

/**
 * Splits a document into small ones without namespace prefixes, omitting elements that contain none of `keptNames`.
 * fast-xml-parser cannot pause, and accepts truncated or mismatched tags, so the nesting is checked here.
 */
export function* sliceXml(text: string, keptNames: readonly string[]): Generator<XmlSlice> {
  const slicer = new XmlSlicer(text, keptNames);
  while (!slicer.isDone) yield slicer.readSlice();
}

class XmlSlicer {
  isDone = false;
  private readonly markup = new RegExp(MARKUP);
  private readonly openNames: string[] = [];
  /** The innermost open elements, whose tags are withheld until a kept element appears in them. */
  private readonly withheldNames: string[] = [];
  private output = "";

  constructor(
    private readonly text: string,
    private readonly keptNames: readonly string[],
  ) {}

  readSlice(): XmlSlice {
    const { markup, text } = this;
    const reopenedNames = this.getWrittenNames();
    this.output = reopenedNames.map((name) => `<${name}>`).join("");
    const endIndex = markup.lastIndex + MAX_SLICE_INPUT_CHARS;
    while (!this.isDone && markup.lastIndex < endIndex && this.output.length < MAX_SLICE_OUTPUT_CHARS) {
      this.readMarkup();
    }
    const closingTags = this.getWrittenNames().reduce((tags, name) => `</${name}>${tags}`, "");
    const progress = this.isDone ? 1 : markup.lastIndex / text.length;
    return { xml: this.output + closingTags, reopened: reopenedNames.length, progress };
  }

  private getWrittenNames(): string[] {
    return this.openNames.slice(0, this.openNames.length - this.withheldNames.length).map(getLocalName);
  }

  private readMarkup(): void {
    const { markup, text, openNames, withheldNames } = this;
    const textIndex = markup.lastIndex;
    const match = markup.exec(text);
    if (!match) {
      if (openNames.length > 0) throw new GpxError(CUT_OFF);
      this.isDone = true;
      return;
    }
    if (match.index > textIndex && openNames.length > 0 && withheldNames.length === 0) {
      const content = text.slice(textIndex, match.index);
      if (content.trim()) this.output += content;
    }

    const tag = match[0];
    if (match[1]) {
      if (this.isKept(match[1])) this.writeMarkup(tag, match[1]);
    } else if (match[2]) {
      if (openNames.pop() !== match[2]) throw brokenAt(text, match.index);
      if (withheldNames.pop() === undefined) this.writeMarkup(tag, match[2]);
    } else if (match[3]) {
      this.openElement(tag, match[3]);
    } else {
      markup.lastIndex = endOfOtherMarkup(text, match.index, tag);
      if (tag === "<![CDATA[" && withheldNames.length === 0)
        this.output += text.slice(match.index, markup.lastIndex);
    }
  }

  private openElement(tag: string, name: string): void {
    const isEmpty = tag[tag.length - 2] === "/";
    if (!isEmpty && this.openNames.push(name) > MAX_NESTING_DEPTH)
      throw new GpxError("Its XML is nested too deeply.");
    if (name.length > MAX_NAME_LENGTH) throw new GpxError("Its XML has a tag name that is far too long.");
    if (this.isKept(name)) this.writeMarkup(tag, name);
    else if (!isEmpty) this.withheldNames.push(name);
  }

  private isKept(name: string): boolean {
    return this.keptNames.includes(getLocalName(name));
  }

  private writeMarkup(markup: string, name: string): void {
    if (this.withheldNames.length > 0) {
      for (const withheldName of this.withheldNames.splice(0))
        this.output += `<${getLocalName(withheldName)}>`;
    }
    this.output += removePrefix(markup, name);
  }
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
