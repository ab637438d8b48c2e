import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Image } from "react-native";

import { i18n } from "../../i18n/i18n";
import { NativePhotoViewer } from "./NativePhotoViewer";

it("opens at the given photo, and closes from its header", () => {
  // The preset's image loader mock lacks this method.
  jest.spyOn(Image, "getSizeWithHeaders").mockImplementation(() => {});
  const onClose = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <NativePhotoViewer
        uris={["file:///a.jpg", "file:///b.jpg"]}
        initialIndex={1}
        onClose={onClose}
      />
    </I18nextProvider>,
  );
  expect(screen.getByText("2 / 2")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
