import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { createDeviceServices } from "@/services/createDeviceServices";
import { App } from "@/shell/App";

import { createScriptedPresenceClient } from "./createScriptedPresenceClient";
import { createSimulatedBilling } from "./createSimulatedBilling";
import { promptForOutcome, SimulatedStoreDialog } from "./SimulatedStoreDialog";

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  billing: createSimulatedBilling(deviceServices.network, promptForOutcome),
  presence: deviceServices.presence ?? createScriptedPresenceClient(),
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <SimulatedStoreDialog />
  </>
));
