import { watchBacklog } from "./backlog.js";
import { createAheadFetcher } from "./fetch-ahead.js";
import { openOutbox } from "./outbox.js";
import { openPhotoQueue } from "./photo-queue.js";
import { planReads } from "./plan-reads.js";
import { openQueryCache, reviseReads } from "./query-cache.js";
import { resultReads } from "./result-reads.js";
import { openUnfinishedPlans } from "./unfinished-plans.js";

const READS_BY_COLLECTION = { "/plans": planReads, "/results": resultReads };

/** All that belongs to one sign-in. The next account gets a new one, and so sees none of it. */
export async function openWorkspace({ phone, api, profile, isOnline }) {
  const userId = profile.user.id;
  const cache = await openQueryCache(phone.storage, userId);
  const { queryClient } = cache;

  const outbox = await openOutbox({
    storage: phone.storage,
    userId,
    api,
    isOnline,
    onServerCopy(path, record) {
      const { pathOf, withSaved } = READS_BY_COLLECTION[path];
      return reviseReads(queryClient, pathOf(record), (reply, params) =>
        withSaved(reply, record, params),
      );
    },
    onRoundOver: () => queryClient.invalidateQueries(),
  });
  const photoQueue = await openPhotoQueue({ phone, api, userId, isOnline });
  const unfinishedPlans = await openUnfinishedPlans(phone.storage, userId);
  const { backlog, close: closeBacklog } = watchBacklog(outbox.drafts, photoQueue.photos);
  const ahead = createAheadFetcher({ api, cache, profile, isOnline });

  async function catchUp() {
    photoQueue.sync();
    // The open screen and the user's own work have the connection first.
    await Promise.all([queryClient.invalidateQueries(), outbox.sync()]);
    await ahead.run();
  }

  function close() {
    ahead.close();
    outbox.close();
    photoQueue.close();
    closeBacklog();
    cache.close();
  }

  return { api, queryClient, outbox, photoQueue, backlog, unfinishedPlans, catchUp, close };
}
