import { FlashList } from "@shopify/flash-list";
import { act, screen } from "@testing-library/react-native";

import { buildMerchItem } from "../../dev/sample/recordBuilders";
import { changeAppState, flushUpdates, openTab, renderApp } from "../appDriver";

it("loads the next page when the end is reached during a refresh", async () => {
  const merch = Array.from({ length: 200 }, (_, index) =>
    buildMerchItem({ name: `Item ${index}` }),
  );
  const device = await renderApp({ merch });
  await openTab("Merch");
  const getGridProps = () => screen.UNSAFE_getAllByType(FlashList).at(-1).props;
  const loadedCount = getGridProps().data.length;
  const resume = device.faults.pauseWhen((name) => name.includes("ORDER BY createdAt DESC"));
  await changeAppState("active");

  await act(async () => getGridProps().onEndReached());
  resume();
  await flushUpdates();

  expect(getGridProps().data).toHaveLength(loadedCount + 40);
});
