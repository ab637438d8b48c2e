import { type ReactElement, useState } from "react";

import { Pressable, ScrollView, View } from "react-native";

import { useScreenSize } from "../../hooks/useScreenSize";
import { useTranslation } from "../../hooks/useTranslation";
import { Badge } from "./Badge";
import { PhotoImage } from "./PhotoImage";
import { PhotoViewer } from "./PhotoViewer";

type PhotoPagerProps = { paths: string[]; height: number };

/** Pages through photos at the screen's width, and opens them full screen on a tap. */
export function PhotoPager({ paths, height }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useScreenSize();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const pageIndex = Math.min(scrolledIndex, paths.length - 1);

  return (
    <View className="bg-fill" style={{ height }}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {paths.map((path, index) => (
          <Pressable
            key={path}
            role="button"
            aria-label={t("photo.open", { index: index + 1, total: paths.length })}
            onPress={() => setViewerIndex(index)}
            className="active:opacity-90"
            style={{ width, height }}
          >
            {/* Twenty decoded full-width photos would take over 100 MB. */}
            {Math.abs(index - pageIndex) <= 1 && <PhotoImage path={path} />}
          </Pressable>
        ))}
      </ScrollView>
      {paths.length > 1 && (
        <View className="absolute bottom-3 right-4">
          <Badge variant="onPhoto" label={`${pageIndex + 1} / ${paths.length}`} />
        </View>
      )}
      <PhotoViewer paths={paths} index={viewerIndex} onClose={() => setViewerIndex(null)} />
    </View>
  );
}
