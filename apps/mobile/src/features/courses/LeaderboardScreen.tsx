import type { StaticScreenProps } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { Failed, Loading, Placard } from "../../design-system/Placard";
import { readingColumn, Screen, usePagePadding } from "../../design-system/Screen";
import { Column } from "../../design-system/Stack";
import { space } from "../../design-system/tokens";
import { SignInGate } from "../profile/SignInGate";
import { LeaderboardRowView } from "./LeaderboardRowView";
import { StaleDataBanner } from "./StaleDataBanner";
import { usePages } from "./useCourses";

function Leaderboard({ courseId }: { courseId: string }): ReactElement {
  const padding = usePagePadding();
  const pages = usePages("getLeaderboard", { id: courseId });
  if (!pages.data)
    return pages.error ? (
      <Failed error={pages.error} retry={pages.refetch} />
    ) : (
      <Loading label="Loading times" />
    );

  const rows = pages.data.flatMap((page) => page.rows);
  const { ownRow } = pages.data[0]!;
  if (rows.length === 0)
    return <Placard icon="trophy-outline" title="No times yet." advice="Race the course to set the first." />;
  return (
    <Column grow gap={space.one} style={[readingColumn, padding]}>
      <StaleDataBanner source={pages} />
      <FlashList
        data={rows}
        keyExtractor={({ rank }) => String(rank)}
        onEndReached={pages.loadNextPage}
        renderItem={({ item }) => <LeaderboardRowView row={item} />}
      />
      {ownRow && ownRow.rank > rows.length && <LeaderboardRowView row={ownRow} />}
    </Column>
  );
}

export function LeaderboardScreen({
  route,
}: StaticScreenProps<{ courseId: string; courseName: string }>): ReactElement {
  return (
    <Screen title="Leaderboard" subtitle={route.params.courseName}>
      <SignInGate purpose="see the leaderboard">
        {() => <Leaderboard courseId={route.params.courseId} />}
      </SignInGate>
    </Screen>
  );
}
