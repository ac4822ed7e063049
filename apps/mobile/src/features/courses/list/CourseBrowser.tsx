import { FlashList } from "@shopify/flash-list";
import { MAX_COURSE_NAME_LENGTH, type User } from "@tackwake/contracts";
import type { LatLon } from "@tackwake/sailing";
import { type ReactElement, useEffect, useState } from "react";
import { Searchbar } from "react-native-paper";
import { Button } from "../../../design-system/Button";
import { Failed, Loading, Placard } from "../../../design-system/Placard";
import { Segments } from "../../../design-system/Segments";
import { Column, Row } from "../../../design-system/Stack";
import { radius, space } from "../../../design-system/tokens";
import { useColours } from "../../../design-system/useColours";
import { useUploads } from "../../../sync/useUploads";
import { RefusedUploads } from "../../profile/RefusedUploads";
import { useLocateBoat } from "../../record/useLocateBoat";
import { applyPendingChanges, type ListedCourse } from "../pendingCourses";
import { StaleDataBanner } from "../StaleDataBanner";
import { usePages } from "../useCourses";
import { CourseCard } from "./CourseCard";

const SEARCH_DEBOUNCE_MS = 300;
const SCOPES = [
  { value: "mine", label: "My Courses" },
  { value: "community", label: "Community" },
] as const;

interface CourseBrowserProps {
  user: User;
  onSelect(course: ListedCourse): void;
}

interface CourseListProps extends CourseBrowserProps {
  scope: "mine" | "community";
  search: string;
  near: LatLon | null;
}

function CourseList({ user, onSelect, scope, search, near }: CourseListProps): ReactElement {
  // About a kilometre is enough for sorting, and is all that the server learns.
  const roundedPosition = near && { lat: Number(near.lat.toFixed(2)), lon: Number(near.lon.toFixed(2)) };
  const pages = usePages("listCourses", { scope, search, ...roundedPosition });
  const uploads = useUploads();
  // A course that is created between two pages shifts another into both.
  const fetched = [
    ...new Map(pages.data?.flatMap((page) => page.courses).map((course) => [course.id, course])).values(),
  ];
  const courses = scope === "mine" ? applyPendingChanges(fetched, uploads, user) : fetched;

  if (courses.length === 0) {
    if (!pages.data)
      return pages.error ? (
        <Failed error={pages.error} retry={pages.refetch} />
      ) : (
        <Loading label="Loading courses" />
      );
    if (search)
      return <Placard icon="search-outline" title="No course has this name." advice="Try fewer letters." />;
    return (
      <Placard
        icon="flag-outline"
        title="Create your first course."
        advice="Place a start line and marks on the map. Tackwake times you round them, with no buoys to lay."
      />
    );
  }
  return (
    <>
      <Column style={{ paddingHorizontal: space.two }}>
        <StaleDataBanner source={pages} />
      </Column>
      <FlashList
        data={courses}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: space.two, paddingTop: space.one }}
        onEndReached={pages.loadNextPage}
        renderItem={({ item }) => (
          <CourseCard
            course={item}
            isOwn={item.ownerId === user.id}
            near={near}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </>
  );
}

/** My Courses and Community, with search and nearby sorting. */
export function CourseBrowser(props: CourseBrowserProps): ReactElement {
  const { surfaceVariant } = useColours();
  const locateBoat = useLocateBoat();
  const [scope, setScope] = useState<CourseListProps["scope"]>("mine");
  const [searchText, setSearchText] = useState("");
  const [search, setSearch] = useState("");
  const [near, setNear] = useState<LatLon | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSearch(searchText.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  const filters = scope === "community" ? { search, near } : { search: "", near: null };
  return (
    <Column grow>
      <Column
        gap={space.one}
        style={{ paddingHorizontal: space.two, paddingTop: space.two, paddingBottom: space.half }}
      >
        <Segments label="Courses" options={SCOPES} value={scope} onChange={setScope} />
        {scope === "community" && (
          <Row>
            <Searchbar
              aria-label="Search by name"
              placeholder="Search"
              icon="search"
              clearIcon="close"
              maxLength={MAX_COURSE_NAME_LENGTH}
              value={searchText}
              onChangeText={setSearchText}
              style={{ flex: 1, borderRadius: radius.card, backgroundColor: surfaceVariant }}
            />
            <Button
              look={near ? "primary" : "tonal"}
              icon={near ? "checkmark" : "location-outline"}
              label="Nearby"
              onPress={async () => setNear(near ? null : await locateBoat())}
            />
          </Row>
        )}
        <RefusedUploads />
      </Column>
      <CourseList key={scope} {...props} scope={scope} {...filters} />
    </Column>
  );
}
