import type { ReactElement } from "react";

import type { ListedRecord } from "../../queries/records";
import { CardSegment } from "../common/Card";
import type { PagedListProps } from "../common/PagedList";
import { PagedList } from "../common/PagedList";
import { RecordRow } from "./RecordRow";

type RecordListProps = Omit<PagedListProps<ListedRecord>, "renderItem"> & { showsIdol?: boolean };

export function RecordList({ showsIdol, ...props }: RecordListProps): ReactElement {
  const lastIndex = (props.items?.length ?? 0) - 1;
  return (
    <PagedList
      keyExtractor={(item) => item.record.id}
      getItemType={(item) => item.kind}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === lastIndex}>
          <RecordRow item={item} showsIdol={showsIdol} />
        </CardSegment>
      )}
      {...props}
    />
  );
}
