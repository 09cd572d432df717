import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { createDeviceServices } from "@/services/createDeviceServices";
import { App } from "@/shell/App";
import { createAppRuntime } from "@/store/appRuntime";

import { createScriptedPresenceClient } from "./createScriptedPresenceClient";
import { createSimulatedBilling } from "./createSimulatedBilling";
import { promptForOutcome, SimulatedStoreDialog } from "./SimulatedStoreDialog";

const deviceServices = createDeviceServices();
const runtime = createAppRuntime({
  ...deviceServices,
  billing: createSimulatedBilling(deviceServices.network, promptForOutcome),
  presence: deviceServices.presence ?? createScriptedPresenceClient(),
});

registerRootComponent(() => (
  <>
    <App runtime={runtime} />
    <SimulatedStoreDialog />
  </>
));
