import { createContext } from "react";

import type { AppServices } from "../actions/appServices";
import type { DeviceServices } from "../platform/deviceServices";
import { useRequiredContext } from "./useRequiredContext";

export type Services = DeviceServices & AppServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
