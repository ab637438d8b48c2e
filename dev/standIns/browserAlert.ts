import type { AlertRequest } from "../../src/platform/deviceServices";

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Shows the alert as a modal `<dialog>`, which preview.css styles. */
export function showBrowserAlert<Value>({
  title,
  message,
  cancelLabel,
  buttons,
}: AlertRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    let answer: Value | null = null;
    const dialog = createElement("dialog", {
      className: "alert",
      role: "alertdialog",
      ariaLabel: title,
    });
    dialog.append(
      createElement("h2", { textContent: title }),
      createElement("p", { textContent: message ?? "" }),
    );
    for (const { label, value, isDestructive } of [
      ...buttons,
      { label: cancelLabel, value: null, isDestructive: false },
    ]) {
      const button = createElement("button", {
        textContent: label,
        className: isDestructive ? "destructive" : "",
      });
      button.onclick = () => {
        answer = value;
        dialog.close();
      };
      dialog.append(button);
    }
    dialog.onclose = () => {
      dialog.remove();
      resolve(answer);
    };
    document.body.append(dialog);
    dialog.showModal();
  });
}
