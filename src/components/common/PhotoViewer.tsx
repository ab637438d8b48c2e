import type { ReactNode } from "react";

import { useScreenBlur } from "../../hooks/useScreenBlur";
import { useServices } from "../../hooks/useServices";

type Props = { paths: string[]; index: number | null; onClose: () => void };

/** Shows photos full screen with zoom, starting at `index`. It is closed while `index` is null. */
export function PhotoViewer({ paths, index, onClose }: Props): ReactNode {
  const services = useServices();
  useScreenBlur(onClose);
  if (index === null) return null;
  return (
    <services.PhotoViewer
      uris={paths.map(services.photoDirectory.getUri)}
      initialIndex={index}
      onClose={onClose}
    />
  );
}
