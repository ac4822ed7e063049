import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { courseInputSchema, type User } from "@tackwake/contracts";
import { boundsOf, getCoursePoints } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { Button } from "../../design-system/Button";
import { confirm } from "../../design-system/Confirm";
import { MapLayout } from "../../design-system/MapLayout";
import { type MenuChoice, MoreMenu } from "../../design-system/MoreMenu";
import { Pill } from "../../design-system/Pill";
import { Failed, Loading } from "../../design-system/Placard";
import { Page, Screen } from "../../design-system/Screen";
import { Column, Row } from "../../design-system/Stack";
import { space } from "../../design-system/tokens";
import { Chart } from "../../map/Chart";
import { useViewport } from "../../map/useViewport";
import { messages } from "../../messages/catalogue";
import { tell } from "../../messages/tell";
import { useUnits } from "../../preferences/usePreferences";
import { useUploadQueue } from "../../sync/useUploads";
import { SignInGate } from "../profile/SignInGate";
import { useConfirmLeavingRace, useRaceSession } from "../race/useRaceSession";
import { useRecorder } from "../record/useRecorder";
import { useCourseDrawing } from "./courseDrawing";
import { LeaderboardPreview, MarkList } from "./CourseFacts";
import { formatCourseSummary } from "./list/CourseCard";
import type { ListedCourse } from "./pendingCourses";
import { StaleDataBanner } from "./StaleDataBanner";
import { type ServerData, useCourse, useSoloCourse } from "./useCourses";

interface CourseProps {
  course: ListedCourse;
  user: User;
}

function CourseMenu({ course, user }: CourseProps): ReactElement {
  const navigation = useNavigation();
  const uploads = useUploadQueue();

  async function deleteCourse(): Promise<void> {
    const consequence = "Its leaderboard, with every sailor's time, is deleted too.";
    if (!(await confirm({ title: "Delete this course?", consequence, yes: "Delete" }))) return;
    navigation.goBack();
    await uploads.addUpload(user.id, "deleteCourse", { id: course.id, name: course.name });
    tell(messages.courseDeleted);
  }

  const copyChoice: MenuChoice = {
    label: "Make a copy",
    icon: "copy-outline",
    onPress: () => navigation.navigate("CourseEditor", { course, isCopy: true }),
  };
  const ownerChoices: MenuChoice[] = [
    { label: "Edit", icon: "map-outline", onPress: () => navigation.navigate("CourseEditor", { course }) },
    {
      label: "Rename",
      icon: "create-outline",
      onPress: () => navigation.navigate("CourseEditor", { course, isRenaming: true }),
    },
    {
      label: course.isPublic ? "Make private" : "Publish",
      icon: course.isPublic ? "lock-closed-outline" : "people-outline",
      onPress: () =>
        uploads.addUpload(
          user.id,
          "saveCourse",
          courseInputSchema.parse({ ...course, isPublic: !course.isPublic }),
        ),
    },
    copyChoice,
    { label: "Delete", icon: "trash-outline", onPress: deleteCourse },
  ];
  return <MoreMenu choices={course.ownerId === user.id ? ownerChoices : [copyChoice]} />;
}

function CourseActions({ course, user }: CourseProps): ReactElement {
  const navigation = useNavigation();
  const recorder = useRecorder();
  const soloCourse = useSoloCourse();
  const raceSession = useRaceSession();
  const confirmLeavingRace = useConfirmLeavingRace();

  async function startSoloRace(): Promise<void> {
    if (!(await confirmLeavingRace())) return;
    await raceSession.leaveRace();
    await soloCourse.selectCourse({ course: courseInputSchema.parse(course), userId: user.id });
    navigation.navigate("Tabs", { screen: "Record" }, { pop: true });
    await recorder.startRecording();
  }

  async function hostLiveRace(): Promise<void> {
    if (await confirmLeavingRace())
      navigation.navigate("Race", { ticket: await raceSession.hostRace(course.id) });
  }

  return (
    <Column gap={space.one}>
      <Row>
        <Button grow label="Host Live Race" onPress={hostLiveRace} />
        <Button
          grow
          label="Join Live Race"
          onPress={() => navigation.navigate("Tabs", { screen: "Live" }, { pop: true })}
        />
      </Row>
      <Button look="primary" icon="play" label="Race Solo" onPress={startSoloRace} />
    </Column>
  );
}

function CourseChart({
  course,
  source,
}: {
  course: ListedCourse;
  source: ServerData<unknown>;
}): ReactElement {
  const { overlay, labels } = useCourseDrawing(course);
  return (
    <Chart
      label="Map of the course"
      viewport={useViewport(boundsOf(getCoursePoints(course)))}
      overlays={[overlay]}
      labels={labels}
      pills={course.isPending && <Pill dot="warning" label="Waiting to upload" />}
      banners={<StaleDataBanner source={source} />}
    />
  );
}

function CourseDetail({ courseId, user }: { courseId: string; user: User }): ReactElement {
  const units = useUnits();
  const source = useCourse(courseId);
  const { data: course, error, refetch } = source;
  if (!course) {
    return (
      <Screen title="Course">
        {error ? <Failed error={error} retry={refetch} /> : <Loading label="Loading the course" />}
      </Screen>
    );
  }
  const facts = [formatCourseSummary(course, units), course.isPublic ? course.ownerName : "Private"];
  return (
    <Screen
      title={course.name}
      subtitle={facts.filter(Boolean).join(" · ")}
      actions={<CourseMenu course={course} user={user} />}
    >
      <MapLayout
        map={<CourseChart course={course} source={source} />}
        header={null}
        bodyFraction={0.32}
        footer={<CourseActions course={course} user={user} />}
      >
        <Page>
          <MarkList course={course} />
          <LeaderboardPreview course={course} />
        </Page>
      </MapLayout>
    </Screen>
  );
}

export function CourseScreen({ route }: StaticScreenProps<{ courseId: string }>): ReactElement {
  const { courseId } = route.params;
  return (
    <SignInGate screenTitle="Course" purpose="see this course">
      {(user) => <CourseDetail key={courseId} courseId={courseId} user={user} />}
    </SignInGate>
  );
}
