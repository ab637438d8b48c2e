import { createOptionalTextSchema, createRequiredTextSchema } from "./text";

it("trims text, including full-width spaces", () => {
  expect(createRequiredTextSchema(5).parse("　あおい \n")).toBe("あおい");
});

it("rejects required text that is only spaces", () => {
  expect(createRequiredTextSchema(5).safeParse(" 　").error.issues[0].message).toBe("required");
});

it("counts an emoji as one character", () => {
  expect(createRequiredTextSchema(2).parse("💙💙")).toBe("💙💙");
});

it("rejects text over the limit", () => {
  expect(createRequiredTextSchema(2).safeParse("abc").error.issues[0].message).toBe("tooLong");
});

it("turns blank optional text into null", () => {
  expect(createOptionalTextSchema(5).parse("  ")).toBeNull();
});

it("removes NUL, at which SQLite would cut the text", () => {
  expect(createOptionalTextSchema(5).parse("a\0b")).toBe("ab");
});
