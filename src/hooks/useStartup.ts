import { useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";

import { startAppServices } from "../actions/appServices";
import type { DeviceServices } from "../platform/deviceServices";
import { FONT_ASSETS } from "../theme/fonts";
import type { Services } from "./useServices";

/** Returns undefined until the database and fonts are ready. A failed start throws to the boundary. */
export function useStartup(device: DeviceServices): Services | undefined {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { data: services } = useQuery({
    queryKey: ["services"],
    queryFn: () => startAppServices(device),
    staleTime: "static",
    gcTime: Infinity,
    structuralSharing: false,
  });
  // Without its fonts the app still works, in the system font.
  return areFontsLoaded || fontError ? services : undefined;
}
