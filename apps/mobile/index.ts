import { registerRootComponent } from "expo";
import { createElement } from "react";
import { defineLocationTask } from "./src/platform/location/locationTask";
import { createRealServices } from "./src/platform/realServices";
import { Root } from "./src/shell/Root";
import { createRuntime } from "./src/shell/runtime";

const runtime = createRuntime(createRealServices());
defineLocationTask(runtime.recorder.gps.receiveFixes);
registerRootComponent(() => createElement(Root, { runtime }));
