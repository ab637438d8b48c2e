/** Joins the parts that are present into a line such as "Sun 8 Mar · Live · Aoi". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
