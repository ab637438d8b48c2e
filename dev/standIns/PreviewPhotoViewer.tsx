import { type ReactElement, useState } from "react";

import { Image } from "expo-image";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import { Modal, Pressable, View } from "react-native";

import { IconButton } from "../../src/components/common/IconButton";
import { PhotoViewerHeader } from "../../src/components/common/PhotoViewerHeader";
import type { PhotoViewerProps } from "../../src/platform/deviceServices";

/** A click on the photo zooms, and the arrows page. */
export function PreviewPhotoViewer({
  uris,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <Modal aria-label="Photo" onRequestClose={onClose}>
      <View className="flex-1 justify-between overflow-hidden bg-black">
        <Pressable
          role="button"
          aria-label="Zoom"
          onPress={() => setIsZoomed(!isZoomed)}
          className="absolute inset-0"
        >
          <Image
            source={uris[index]}
            contentFit="contain"
            accessibilityLabel=""
            style={{ flex: 1, transform: [{ scale: isZoomed ? 2 : 1 }] }}
          />
        </Pressable>
        <PhotoViewerHeader index={index} count={uris.length} onClose={onClose} />
        <View className="flex-row justify-center gap-6 pb-10">
          <IconButton
            variant="onPhoto"
            icon={ChevronLeftIcon}
            label="Previous photo"
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <IconButton
            variant="onPhoto"
            icon={ChevronRightIcon}
            label="Next photo"
            isDisabled={index === uris.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      </View>
    </Modal>
  );
}
