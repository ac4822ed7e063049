import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { gpx, trk, trkpts } from "../../../../test/support/gpxText";
import { NOON, sail } from "../../../../test/support/sailing";
import { HOUR_MS, KN_PER_MPS } from "../units";
import { atOnce } from "../work";
import { GpxError, LARGEST_GPX_BYTES, readGpx } from "./index";

const reach = (s, t = NOON) => sail([{ s, kn: 6, cog: 90 }], { t });
const read = (file: string | Buffer) => atOnce(readGpx(Buffer.from(file)));
const NAME = "Törn über die Förde";
// Long enough to be read in several slices.
const CLEAN = gpx(trk(reach(600), NAME));

function refusal(file) {
  try {
    return read(file);
  } catch (error) {
    return `${error.message} ${error.reason}`;
  }
}

test("reads a track's name, times and positions", () => {
  const [{ name, points }] = read(CLEAN).trips;
  expect(name).toBe(NAME);
  expect(points).toHaveLength(601);
  expect(points[0]).toMatchObject({ t: NOON, lat: 54.47, lon: 10.26 });
});

describe("a file saved another way imports alike", () => {
  const declared = (encoding) => CLEAN.replace("UTF-8", encoding);
  const utf16 = () => Buffer.from(`\uFEFF${declared("UTF-16")}`, "utf16le");
  test.each(
    Object.entries({
      "a byte-order mark": `\uFEFF${CLEAN}`,
      "UTF-16 LE": utf16(),
      "UTF-16 BE": utf16().swap16(),
      "ISO-8859-1": Buffer.from(declared("ISO-8859-1"), "latin1"),
      "Windows line ends": CLEAN.replaceAll("\n", "\r\n"),
      "one line": CLEAN.replaceAll("\n", ""),
      indented: CLEAN.replaceAll("><", ">\n\t<").replace(/<time>(.*?)</g, "<time>\n $1\n<"),
      "blank lines first": `\n\n${CLEAN}`,
      "a namespace prefix": CLEAN.replace(/<(\/?)(?=\w)/g, "<$1g:").replace("xmlns", "xmlns:g"),
      "single quotes, longitude first": CLEAN.replace(/lat="(.*?)" lon="(.*?)"/g, "lon = '$2'\n lat='$1' "),
      "decimal commas": CLEAN.replace(/(lat|lon)="(\d+)\./g, '$1="$2,'),
      "a zone offset": CLEAN.replace(/T12(:.*?)Z/g, "T14$1+02:00"),
      "an offset with no colon": CLEAN.replace(/T12(:.*?)Z/g, "T07$1-0500"),
      "no zone": CLEAN.replaceAll("Z<", "<"),
      "a space in the time": CLEAN.replaceAll("14T12", "14 12"),
      "seven decimals of a second": CLEAN.replaceAll(".000Z", ".0000000Z"),
      "character references": CLEAN.replaceAll("ö", "&#246;").replace("ü", "&#xFC;"),
      CDATA: CLEAN.replace(/<(name|time)>(.*?)</g, "<$1><![CDATA[$2]]><"),
      "a commented-out point": CLEAN.replace("<trkseg>", `<trkseg><!-- ${trkpts(reach(1, NOON - 9000))} -->`),
      "a DOCTYPE and a stylesheet": CLEAN.replace(
        "<gpx",
        '<?xml-stylesheet href="a.xsl"?><!DOCTYPE gpx><gpx',
      ),
      "metadata and waypoints": CLEAN.replace(
        "<trk>",
        '<metadata><name>A</name><time>2020-01-01T00:00:00Z</time></metadata><wpt lat="1" lon="1"><name>B</name></wpt><trk>',
      ),
      extensions: CLEAN.replaceAll(
        "</time>",
        '</time><ele>1</ele><extensions a=">"><x:hr>90</x:hr><x:time>5</x:time><x:e/></extensions>',
      ),
    }),
  )("with %s", (_, file) => expect(read(file)).toEqual(read(CLEAN)));
});

describe("stated speeds", () => {
  const speedOf = (extra) => read(gpx(trk(reach(60), "", () => extra))).trips[0].points[9].speedKn;
  test.each([
    "<speed>3.2</speed>",
    "<extensions><speed>3.2</speed></extensions>",
    "<extensions><a:TrackPointExtension><a:speed>3.2</a:speed></a:TrackPointExtension></extensions>",
  ])("are read from %s", (extra) => expect(speedOf(extra)).toBeCloseTo(3.2 * KN_PER_MPS));

  test("are ignored when they are plainly knots or km/h", () => {
    expect([speedOf("<speed>6</speed>"), speedOf("<speed>11.1</speed>")]).toEqual([
      expect.closeTo(6, 1),
      expect.closeTo(6, 1),
    ]);
  });
});

describe("tracks", () => {
  const lengths = (...tracks) => read(gpx(...tracks)).trips.map(({ points }) => points.length);

  test("within an hour of each other are one trip", () => {
    expect(lengths(trk(reach(9)), trk(reach(9, NOON + HOUR_MS)), trk(reach(4, NOON + 3 * HOUR_MS)))).toEqual([
      20, 5,
    ]);
  });

  test("that overlap are different boats", () => {
    expect(lengths(trk(reach(9)), trk(reach(19)))).toEqual([10, 20]);
  });

  test("whose segments repeat each other count each time once", () => {
    expect(
      lengths(`<trk>${[10, 20, 30].map((s) => `<trkseg>${trkpts(reach(s))}</trkseg>`).join("")}</trk>`),
    ).toEqual([31]);
  });

  test("lose only the points that have no time, and say how many", () => {
    const { trips, skipped } = read(CLEAN.replace(/<time>.*?<\/time>/, ""));
    expect([trips[0].points.length, skipped]).toEqual([600, 1]);
  });
});

describe("a bad file is refused with its cause", () => {
  test.each([
    ["", "The file is empty."],
    ["lat,lon\n54,10", "The file is not XML."],
    ["<kml><Document/></kml>", "The file is XML, but not GPX."],
    [CLEAN.slice(0, -8), "The file is cut off before its end."],
    [CLEAN.slice(0, CLEAN.lastIndexOf("lon=")), "The file is cut off before its end."],
    [CLEAN.replace("</time>", "</ele>"), "Its XML is broken at line 4."],
    [gpx("<a>".repeat(50_000)), "Its XML is nested too deeply."],
    [gpx('<rte><rtept lat="54" lon="10"/></rte>'), "It holds no recorded track."],
    [gpx(trk(reach(0))), "It has only one track point."],
    [CLEAN.replace(/<time>.*?<\/time>/g, ""), "Its track points have no times."],
    [
      CLEAN.replaceAll("2027-07-14T", "07/08/2027 "),
      "The time “07/08/2027 12:00:00.000Z” is not written like",
    ],
    [CLEAN.replace(/T12.*?Z/g, "T12:00:00Z"), "Its track points all share one time"],
  ])("case %#", (file, reason) => expect(refusal(file)).toContain(`Not a valid GPX track. ${reason}`));

  test("one byte over 20 MB", () => {
    expect(refusal(Buffer.alloc(LARGEST_GPX_BYTES + 1))).toContain("This file is larger than 20 MB.");
  });

  test("entities that multiply are not expanded", () => {
    const entities = Array.from(
      { length: 12 },
      (_, level) => `<!ENTITY e${level + 1} "${`&e${level};`.repeat(10)}">`,
    );
    const bomb = CLEAN.replace("<gpx", `<!DOCTYPE gpx [<!ENTITY e0 "ha">${entities.join("")}]><gpx`).replace(
      NAME,
      "&e12;",
    );
    expect(read(bomb).trips[0].name).toBe("&e12;");
  });

  test("however it is damaged, it imports or is refused in the sailor's words", () => {
    const file = gpx(trk(reach(5), NAME));
    const splinter = fc.oneof(
      fc.string(),
      fc.constantFrom("<", ">", '"', "&", "<!--", "<![CDATA[", "</trk>", "<trk>", "<__proto__>", "\0"),
    );
    fc.assert(
      fc.property(fc.nat(file.length), fc.nat(40), splinter, (at, lost, put) => {
        try {
          const { trips } = read(file.slice(0, at) + put + file.slice(at + lost));
          return trips.every(
            ({ points }) => points.length >= 2 && points.every(({ t, lat }) => Number.isFinite(t + lat)),
          );
        } catch (error) {
          return error instanceof GpxError;
        }
      }),
      { numRuns: 2000 },
    );
  });
});
