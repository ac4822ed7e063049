import { defineLocationTask } from "@tackwake/mobile/src/platform/location/locationTask";
import { createRealServices } from "@tackwake/mobile/src/platform/realServices";
import { Root } from "@tackwake/mobile/src/shell/Root";
import { createRuntime } from "@tackwake/mobile/src/shell/runtime";
import { registerRootComponent } from "expo";
import { Workbench } from "./panel/Workbench";
import { createSimulator } from "./simulator/simulator";

const simulator = createSimulator(createRealServices());
const runtime = createRuntime(simulator.services);
simulator.castOff(runtime);

defineLocationTask(runtime.recorder.gps.receive);
registerRootComponent(() => (
  <Workbench simulator={simulator} runtime={runtime}>
    <Root runtime={runtime} />
  </Workbench>
));
