import { mkdtemp, readFile, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import { runExpo } from "../../support/expo-cli.js";
import { MOBILE, PINS, RELEASE } from "./release-settings.js";

// Hermes has no compiler for Linux on Arm.
const BYTECODE = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

const FONTS_IN_USE = ["Inter_400Regular", "Inter_600SemiBold", "Inter_700Bold", "Ionicons"];

// See mobile/plugins/without-material-symbols.cjs.
const DELETED_BY_GRADLE = { android: ["MaterialSymbols_400Regular"], ios: [] };

let folder;

const exportBundles = (name, env) =>
  runExpo(
    [
      "export",
      "--source-maps",
      "--dump-assetmap",
      "--output-dir",
      path.join(folder, name),
      ...BYTECODE,
    ],
    {
      cwd: MOBILE,
      env,
    },
  );

const exported = (file) => path.join(folder, "release", file);
const readJson = async (file) => JSON.parse(await readFile(exported(file), "utf8"));

/** An exported asset is named after its hash. */
async function fontsAmong(assets) {
  const hashes = assets.map((asset) => path.basename(asset.path));
  return Object.values(await readJson("assetmap.json"))
    .filter(({ type, fileHashes }) => type === "ttf" && hashes.includes(fileHashes[0]))
    .map(({ name }) => name);
}

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), "chalkbell-bundles-"));
  await exportBundles("release", RELEASE);
  return () => rm(folder, { recursive: true });
});

describe.each(["android", "ios"])("the %s bundle", (platform) => {
  let sources;
  let fonts;

  beforeAll(async () => {
    const { bundle, assets } = (await readJson("metadata.json")).fileMetadata[platform];
    fonts = await fontsAmong(assets);
    ({ sources } = await readJson(`${bundle}.map`));
    console.log(
      `The ${platform} bundle is ${((await stat(exported(bundle))).size / 1e6).toFixed(1)} MB`,
    );
  });

  test("holds the app and the shared rules, and no other part of the project", () => {
    const own = sources.filter(
      (source) => /^\/\w+\//.test(source) && !source.includes("node_modules"),
    );

    expect(new Set(own.map((source) => source.split("/")[1]))).toEqual(
      new Set(["mobile", "shared"]),
    );
  });

  test("holds only the fonts in use, besides any that the native build deletes", () => {
    expect(new Set(fonts)).toEqual(new Set([...FONTS_IN_USE, ...DELETED_BY_GRADLE[platform]]));
  });

  test("takes only the parts in use of Paper and date-fns", () => {
    const wholeLibrary = /\/(react-native-paper\/lib\/module|date-fns)\/index\./;

    expect(sources.filter((source) => wholeLibrary.test(source))).toEqual([]);
  });

  test("holds nothing for the browser preview or the tests", () => {
    expect(
      sources.filter((source) => /\/react-native-web\/|^\/mobile\/test\//.test(source)),
    ).toEqual([]);
  });
});

test.each([
  ["an http address", { API_URL: "http://chalkbell.example" }, "https API_URL"],
  ["one pin", { API_PINS: PINS[0] }, "two different pins"],
])("a release bundle with %s is refused", async (_case, settings, message) => {
  await expect(exportBundles("refused", { ...RELEASE, ...settings })).rejects.toThrow(message);
});
