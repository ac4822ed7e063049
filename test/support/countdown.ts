/** Each cue of a five-minute countdown: seconds since arming, and what is heard. */
// prettier-ignore
export const FIVE_MINUTE_CUES = [
  [0, "Fünf Minuten"], [60, "Vier Minuten"], [120, "Drei Minuten"], [180, "Zwei Minuten"], [240, "Eine Minute"],
  [270, "Dreißig Sekunden"], [290, "Zehn"], [291, "Neun"], [292, "Acht"], [293, "Sieben"], [294, "Sechs"],
  [295, "Fünf"], [296, "Vier"], [297, "Drei"], [298, "Zwei"], [299, "Eins"], [300, "[horn]"],
];
