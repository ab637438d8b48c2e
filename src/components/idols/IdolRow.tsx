import type { ReactElement } from "react";

import type { Idol } from "../../domain/idol/idol";
import { useStackNavigation } from "../../navigation/routes";
import { Row } from "../common/Row";
import { IdolAvatar } from "./IdolPicture";

export function IdolRow({ idol }: { idol: Idol }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Row
      title={idol.name}
      subtitle={idol.genre ?? undefined}
      leading={<IdolAvatar idol={idol} size={40} />}
      hasChevron
      onPress={() => navigation.navigate("IdolDetail", { id: idol.id })}
    />
  );
}
