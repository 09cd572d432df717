import { registerRootComponent } from "expo";

import { createDeviceServices } from "@/services/createDeviceServices";
import { App } from "@/shell/App";

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
