import { fireEvent, render, screen } from "@testing-library/react-native";
import { Image } from "react-native";

import { NativePhotoViewer } from "./NativePhotoViewer";

it("opens at the given photo, and closes from its header", () => {
  // The preset's image loader mock lacks this method.
  jest.spyOn(Image, "getSizeWithHeaders").mockImplementation(() => {});
  const onClose = jest.fn();
  render(
    <NativePhotoViewer
      uris={["file:///a.jpg", "file:///b.jpg"]}
      initialIndex={1}
      onClose={onClose}
    />,
  );
  expect(screen.getByText("2 / 2")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
