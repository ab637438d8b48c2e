import type { ReactElement } from "react";

import type { ListedRecord } from "../../queries/records";
import { AnniversaryRow } from "../anniversaries/AnniversaryRow";
import { DiaryEntryRow } from "../diary/DiaryEntryRow";
import { ExpenseRow } from "../expenses/ExpenseRow";
import { IdolRow } from "../idols/IdolRow";
import { MerchRow } from "../merch/MerchRow";

type RecordRowProps = { item: ListedRecord; showsIdol?: boolean };

/** Renders any kind of record as a row that opens it. */
export function RecordRow({ item, showsIdol = true }: RecordRowProps): ReactElement {
  switch (item.kind) {
    case "idol":
      return <IdolRow idol={item.record} />;
    case "anniversary":
      return <AnniversaryRow anniversary={item.record} showsIdol={showsIdol} />;
    case "diaryEntry":
      return <DiaryEntryRow entry={item.record} showsIdol={showsIdol} />;
    case "merch":
      return <MerchRow item={item.record} showsIdol={showsIdol} />;
    case "expense":
      return <ExpenseRow expense={item.record} showsDate showsIdol={showsIdol} />;
  }
}
