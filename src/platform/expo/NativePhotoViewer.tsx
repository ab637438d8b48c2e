import type { ReactElement } from "react";

import { StatusBar } from "expo-status-bar";
import ImageViewing from "react-native-image-viewing";

import { PhotoViewerHeader } from "../../components/common/PhotoViewerHeader";
import type { PhotoViewerProps } from "../deviceServices";

export function NativePhotoViewer({ uris, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  return (
    <>
      <StatusBar style="light" />
      <ImageViewing
        visible
        images={uris.map((uri) => ({ uri }))}
        imageIndex={initialIndex}
        onRequestClose={onClose}
        // The library's own header ignores Android's status bar inset.
        HeaderComponent={({ imageIndex }) => (
          <PhotoViewerHeader index={imageIndex} count={uris.length} onClose={onClose} />
        )}
      />
    </>
  );
}
