import { type ReactElement, useRef, useState } from "react";

import ShareIcon from "lucide-react-native/icons/share";
import type { View } from "react-native";

import { useShareYearReviewImage } from "../../hooks/expenses";
import { useGuardedTask } from "../../hooks/useGuardedTask";
import { useTranslation } from "../../hooks/useTranslation";
import type { YearReview } from "../../queries/yearReview";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Sheet } from "../common/Sheet";
import { ToggleRow } from "../common/ToggleRow";
import { ReviewPoster } from "./ReviewPoster";

function ShareReviewContent({ review }: { review: YearReview }): ReactElement {
  const { t } = useTranslation();
  const { runTask, isRunning } = useGuardedTask();
  const shareImage = useShareYearReviewImage();
  const posterRef = useRef<View>(null);
  // This state ends with the sheet, so amounts are off each time it opens.
  const [showsAmounts, setShowsAmounts] = useState(false);

  async function sharePoster(): Promise<void> {
    if (posterRef.current) await shareImage(posterRef.current, review.year);
  }

  return (
    <>
      <Card>
        <ReviewPoster ref={posterRef} review={review} showsAmounts={showsAmounts} />
      </Card>
      <Card>
        <ToggleRow
          label={t("review.showAmounts")}
          value={showsAmounts}
          onChange={setShowsAmounts}
        />
      </Card>
      <Button
        icon={ShareIcon}
        label={t("review.shareImage")}
        isBusy={isRunning}
        onPress={() => runTask(sharePoster)}
      />
    </>
  );
}

type ShareReviewSheetProps = { review: YearReview; isVisible: boolean; onClose: () => void };

export function ShareReviewSheet({
  review,
  isVisible,
  onClose,
}: ShareReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={t("review.shareTitle")} onClose={onClose}>
      <ShareReviewContent review={review} />
    </Sheet>
  );
}
