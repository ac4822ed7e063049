import { provided } from "../../platform/provided";
import type { Recorder } from "./recorder";

export const [RecorderContext, useRecorder] = provided<Recorder>("Recorder");
