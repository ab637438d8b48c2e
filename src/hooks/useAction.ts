import { useCallback } from "react";

import { useMutation, useQueryClient } from "@tanstack/react-query";

import { refreshQueries } from "./queryClient";
import { type Services, useServices } from "./useServices";

export type BoundAction<Action> = Action extends (
  services: Services,
  ...args: infer Args
) => infer Result
  ? (...args: Args) => Result
  : never;

/** Binds `action` to the services, and refreshes every query once it succeeds. */
export function useAction<Args extends unknown[], Result>(
  action: (services: Services, ...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  const services = useServices();
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationFn: (args: Args) => action(services, ...args),
    onSuccess: () => {
      // Not awaited, so that the form closes while the screens beneath it read again.
      refreshQueries(queryClient);
    },
  });
  return useCallback((...args) => mutateAsync(args), [mutateAsync]);
}
