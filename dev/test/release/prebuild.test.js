import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, readFile, rm } from "node:fs/promises";
import path from "node:path";
import { beforeAll, expect, test } from "vitest";
import { runExpo } from "../../support/expo-cli.js";
import { MOBILE, PINS, RELEASE } from "./release-settings.js";

let project;

const written = (file) => readFile(path.join(project, file), "utf8");
const withoutSpaces = (xml) => xml.replace(/\s+/g, "");
const prebuild = (cwd, env, flags = []) =>
  runExpo(["prebuild", "--no-install", ...flags], { cwd, env });

/** Prebuild rewrites package.json, so it gets a copy, from which node_modules is still in reach. */
async function copyOfApp() {
  const state = path.join(MOBILE, "../dev/.state");
  await mkdir(state, { recursive: true });
  const copy = await mkdtemp(path.join(state, "prebuild-"));
  for (const entry of ["app.config.js", "package.json", "assets", "plugins"]) {
    await cp(path.join(MOBILE, entry), path.join(copy, entry), { recursive: true });
  }
  return copy;
}

const permissionTags = (manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? [];
const permissionIn = (tag) => tag.match(/android:name="[\w.]*\.(\w+)"/)[1];

async function libraryManifests() {
  const { packages } = JSON.parse(
    await readFile(path.join(MOBILE, "../package-lock.json"), "utf8"),
  );
  const files = Object.keys(packages).map((folder) =>
    path.join(MOBILE, "..", folder, "android/src/main/AndroidManifest.xml"),
  );
  return Promise.all(
    files.filter((file) => existsSync(file)).map((file) => readFile(file, "utf8")),
  );
}

beforeAll(async () => {
  project = await copyOfApp();
  await prebuild(project, RELEASE);
  return () => rm(project, { recursive: true });
});

test("Android pins both keys for the server's host", async () => {
  const manifest = await written("android/app/src/main/AndroidManifest.xml");
  const config = await written("android/app/src/main/res/xml/network_security_config.xml");

  expect(manifest).toContain('android:networkSecurityConfig="@xml/network_security_config"');
  expect(withoutSpaces(config)).toContain(
    `>chalkbell.example</domain><pin-set>${PINS.map((pin) => `<pindigest="SHA-256">${pin}</pin>`).join("")}</pin-set>`,
  );
});

test("an Android release allows no cleartext", async () => {
  const config = await written("android/app/src/main/res/xml/network_security_config.xml");

  expect(config.match(/(?<=cleartextTrafficPermitted=")\w+/g)).toEqual(["false", "false"]);
});

test("Android asks only for the permissions that the app uses", async () => {
  const own = permissionTags(await written("android/app/src/main/AndroidManifest.xml"));
  const blocked = own.filter((tag) => tag.includes('tools:node="remove"')).map(permissionIn);
  const all = [...own, ...(await libraryManifests()).flatMap(permissionTags)].map(permissionIn);

  expect(new Set(all.filter((permission) => !blocked.includes(permission)))).toEqual(
    new Set(["INTERNET", "ACCESS_NETWORK_STATE", "CAMERA", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]),
  );
});

test("storage is asked for only where the camera needs it, up to Android 9", async () => {
  const tags = permissionTags(await written("android/app/src/main/AndroidManifest.xml"));

  expect(tags.find((tag) => tag.includes("WRITE_EXTERNAL_STORAGE"))).toContain(
    'maxSdkVersion="28"',
  );
});

test("Android's build has one task to drop Material Symbols, also when written again", async () => {
  await prebuild(project, RELEASE, ["--no-clean", "--platform", "android"]);

  const gradle = await written("android/app/build.gradle");

  expect(gradle.match(/materialsymbols.*delete\(\)/g)).toHaveLength(1);
});

test("iOS pins both keys for the server's host", async () => {
  const identities = PINS.map(
    (pin) => `<dict><key>SPKI-SHA256-BASE64</key><string>${pin}</string></dict>`,
  );

  expect(withoutSpaces(await written("ios/Chalkbell/Info.plist"))).toContain(
    `<key>chalkbell.example</key><dict><key>NSPinnedLeafIdentities</key><array>${identities.join("")}</array>`,
  );
});

test("iOS allows no cleartext", async () => {
  const plist = withoutSpaces(await written("ios/Chalkbell/Info.plist"));

  expect(plist.match(/<key>NS(Exception)?Allows\w+<\/key><\w+\/>/g)).toEqual([
    "<key>NSAllowsArbitraryLoads</key><false/>",
  ]);
});

test("iOS asks only for the camera and photos", async () => {
  const plist = await written("ios/Chalkbell/Info.plist");

  expect(plist.match(/NS\w+UsageDescription/g).sort()).toEqual([
    "NSCameraUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("Android backs up nothing of the app's", async () => {
  const manifest = await written("android/app/src/main/AndroidManifest.xml");

  expect(manifest).toContain('android:allowBackup="false"');
});

test("iOS takes the folder of photos out of its backups as the app launches", async () => {
  const delegate = await written("ios/Chalkbell/AppDelegate.swift");

  expect(delegate).toMatch(/didFinishLaunching.*isExcludedFromBackup = true.*startReactNative/s);
});

test("no native project is written without pins", async ({ onTestFinished }) => {
  const copy = await copyOfApp();
  onTestFinished(() => rm(copy, { recursive: true }));

  await expect(prebuild(copy, { ...RELEASE, API_PINS: "" })).rejects.toThrow("two different pins");
});
