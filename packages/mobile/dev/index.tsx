import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { createDeviceServices } from "@/services/createDeviceServices";
import { App } from "@/shell/App";

import { createScriptedPresenceClient } from "./createScriptedPresenceClient";

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  presence: deviceServices.presence ?? createScriptedPresenceClient(),
};

registerRootComponent(() => <App services={services} />);
