import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Pill } from "../../design-system/Pill";
import { TouchLock } from "../../design-system/TouchLock";
import { useWhileSeen } from "../../platform/useWhileSeen";
import { SoloCourseBanner, SoloCourseButton } from "../courses/SoloCourseStatus";
import { useSoloCourse } from "../courses/useCourses";
import { SharePill } from "../live/ShareLive";
import { ActiveRaceBanner } from "../race/RaceCards";
import { useRaceSession } from "../race/useRaceSession";
import { FollowChart } from "./FollowChart";
import { GpsPill, RecordBanner } from "./RecordStatus";
import { useRecorder } from "./useRecorder";

export function RecordChart({ isRecording }: { isRecording: boolean }): ReactElement {
  const recorder = useRecorder();
  const { track, boat } = useWhileSeen(recorder.live.state);
  const { fix } = useWhileSeen(recorder.gps.state);
  const soloCourse = useStore(useSoloCourse().state, ({ selection }) => selection?.course);
  const { participation } = useWhileSeen(useRaceSession().state);

  return (
    <FollowChart
      label="Map of your track"
      track={track}
      boat={boat ?? fix}
      course={soloCourse ?? participation?.room.course}
      pills={
        <>
          {isRecording && <Pill dot="error" label="Recording" />}
          <GpsPill />
          <SharePill />
        </>
      }
      banners={
        <>
          <RecordBanner />
          <SoloCourseBanner />
          {participation && <ActiveRaceBanner participation={participation} />}
        </>
      }
      buttons={
        <>
          <SoloCourseButton />
          <TouchLock floating />
        </>
      }
    />
  );
}
