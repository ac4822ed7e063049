import { defineLocationTask } from "@tackwake/mobile/src/platform/location/locationTask";
import { createRealServices } from "@tackwake/mobile/src/platform/realServices";
import { Root } from "@tackwake/mobile/src/shell/Root";
import { createRuntime } from "@tackwake/mobile/src/shell/runtime";
import { registerRootComponent } from "expo";
import { Workbench } from "./panel/Workbench";
import { createSimulator } from "./simulator/simulator";

const realServices = createRealServices();
const simulator = createSimulator(
  realServices,
  process.env.EXPO_PUBLIC_DEV_API_URL ?? realServices.backend.baseUrl,
);
const runtime = createRuntime(simulator.services);
simulator.startSimulation(runtime);

defineLocationTask(runtime.recorder.gps.receiveFixes);
registerRootComponent(() => (
  <Workbench simulator={simulator} runtime={runtime}>
    <Root runtime={runtime} />
  </Workbench>
));
