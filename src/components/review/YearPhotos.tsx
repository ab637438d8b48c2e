import { type ReactElement, useState } from "react";

import { Pressable, View } from "react-native";

import { useTranslation } from "../../hooks/useTranslation";
import { PhotoImage } from "../common/PhotoImage";
import { PhotoViewer } from "../common/PhotoViewer";

export function YearPhotos({ paths }: { paths: string[] }): ReactElement {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <View className="-m-1 flex-row flex-wrap">
      {paths.map((path, index) => (
        <Pressable
          key={path}
          role="button"
          aria-label={t("photo.open", { index: index + 1, total: paths.length })}
          onPress={() => setViewerIndex(index)}
          className="w-1/3 p-1 active:opacity-70"
        >
          <View className="aspect-square overflow-hidden rounded-card bg-fill">
            <PhotoImage path={path} />
          </View>
        </Pressable>
      ))}
      <PhotoViewer paths={paths} index={viewerIndex} onClose={() => setViewerIndex(null)} />
    </View>
  );
}
