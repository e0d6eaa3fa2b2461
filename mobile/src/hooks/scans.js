import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useStore } from "zustand";
import { isUseless } from "../services/photo-stages.js";
import { entryHref } from "../services/result-links.js";
import { useFeedback } from "./feedback.js";
import { usePhone, useSignedIn } from "./runtime.js";
import { useWording } from "./wording.js";

/** The user's photos of answer sheets that have yet to become results, of every exam. */
export const useQueuedPhotos = () => useStore(useSignedIn().photoQueue.photos);

/** Brings photos of the target's sheets into the queue, from the camera or the library. */
export function useCapture(target) {
  const { camera } = usePhone();
  const { photoQueue } = useSignedIn();
  const { confirm } = useFeedback();
  const { say } = useWording();
  const router = useRouter();

  async function bringIn({ open, replaced }) {
    const outcome = await photoQueue.capture(open, target);
    if (!outcome) return router.push(entryHref(target, { camera: "denied" }));

    const { keptCount, lostCount } = outcome;
    if (lostCount > 0) {
      confirm({ title: say("scans.lost", { count: lostCount }), message: say("scans.lostAdvice") });
    } else if (replaced && keptCount > 0) {
      await photoQueue.discard(replaced.id);
    }
  }

  const capture = useMutation({
    mutationFn: bringIn,
    onError: () => confirm({ title: say("scans.noPhoto"), message: say("scans.noPhotoAdvice") }),
  });

  return {
    isBusy: capture.isPending,
    /** A `replaced` photo stays until the new one is on the phone. */
    take: (replaced) => capture.mutate({ open: camera.take, replaced }),
    pick: () => capture.mutate({ open: camera.pick }),
  };
}

/** Gives `discard(photo)`, which asks first unless the photo was of no use anyway. */
export function useDiscardPhoto() {
  const { photoQueue } = useSignedIn();
  const { confirm, showProblem } = useFeedback();
  const { say } = useWording();

  const userAgrees = () =>
    confirm({
      title: say("scans.discardTitle"),
      message: say("scans.discardMessage"),
      action: say("common.discard"),
      isDestructive: true,
    });

  return async (photo) => {
    if (isUseless(photo) || (await userAgrees()))
      await photoQueue.discard(photo.id).catch(showProblem);
  };
}
