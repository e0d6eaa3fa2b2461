import { readFileSync } from "node:fs";
import { reloadAppAsync } from "expo";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { camera } from "../../src/services/phone/camera.js";
import { File, files } from "../support/memory-files.js";

vi.mock("expo-file-system", () => import("../support/memory-files.js"));
vi.mock("expo", () => ({ reloadAppAsync: vi.fn() }));
vi.mock("expo-linking", () => ({}));
vi.mock("expo-image-picker", () => ({
  launchCameraAsync: vi.fn(async () => ({ canceled: true, assets: null })),
  requestCameraPermissionsAsync: vi.fn(async () => ({ granted: true })),
}));
vi.mock("expo-image-manipulator", () => {
  const image = {
    width: 3000,
    height: 4000,
    async saveAsync() {
      files.set("cache/small.jpg", "small");
      return { uri: "cache/small.jpg" };
    },
    release() {},
  };
  const context = { renderAsync: async () => image, resize: () => context, release() {} };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: {} };
});

const SHOT = "cache/ImagePicker/shot.jpg";

beforeEach(() => {
  files.clear();
  vi.clearAllMocks();
});

describe("the camera counts as denied", () => {
  test.each([true, false])("when it is refused, with canAskAgain %s", async (canAskAgain) => {
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain });

    expect(await camera.take()).toBeNull();
  });

  test("when Android 9 is refused its storage", async () => {
    launchCameraAsync.mockRejectedValueOnce({ code: "ERR_USER_REJECTED_PERMISSIONS" });

    expect(await camera.take()).toBeNull();
  });
});

test("backing out of the camera gives no shot", async () => {
  expect(await camera.take()).toEqual([]);
});

test("a kept shot leaves nothing in the cache", async () => {
  files.set(SHOT, "whole");

  await camera.keep(SHOT, "first");

  expect([...files]).toEqual([["documents/sheet-photos/first.jpg", "small"]]);
});

test("a shot that cannot be stored is not deleted", async () => {
  files.set(SHOT, "whole");
  vi.spyOn(File.prototype, "move").mockRejectedValueOnce(new Error("Disk full"));

  await camera.keep(SHOT, "first").catch(() => {});

  expect(await camera.recover()).toEqual([SHOT]);
});

describe("resetting the camera", () => {
  test("reloads the app if the picker never answered", async () => {
    launchCameraAsync.mockReturnValueOnce(
      new Promise((answer) => onTestFinished(() => answer({ canceled: true }))),
    );
    camera.take();
    await vi.waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());

    await camera.reset();

    expect(reloadAppAsync).toHaveBeenCalled();
  });

  test.each([
    ["answered", async () => ({ canceled: true })],
    ["failed", () => Promise.reject(new Error("No camera"))],
  ])("leaves the app running if the picker %s", async (_outcome, launch) => {
    launchCameraAsync.mockImplementationOnce(launch);
    await camera.take().catch(() => {});

    await camera.reset();

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});

describe("after the app was killed behind the camera", () => {
  test("the shot is found", async () => {
    files.set(SHOT, "whole");

    expect(await camera.recover()).toEqual([SHOT]);
  });

  test("nothing is found if the user backed out", async () => {
    files.set(SHOT, "");

    expect(await camera.recover()).toEqual([]);
  });

  test("nothing is found from before the camera was last opened", async () => {
    files.set(SHOT, "another teacher's");
    await camera.take();

    expect(await camera.recover()).toEqual([]);
  });

  test("the installed picker has written it to the folder that the app searches", () => {
    const constants = new URL(
      "../../../node_modules/expo-image-picker/android/src/main/java/expo/modules/imagepicker/ImagePickerConstants.kt",
      import.meta.url,
    );

    expect(readFileSync(constants, "utf8")).toContain('CACHE_DIR_NAME = "ImagePicker"');
  });
});
