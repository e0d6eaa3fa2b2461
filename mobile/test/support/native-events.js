import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, StyleSheet } from "react-native";

// What a phone's native side tells the app, in the shapes that its libraries send.

const SCREEN_HEIGHT = 800;

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

const emit = (event, details) => act(async () => DeviceEventEmitter.emit(event, details));

function viewsAround(element) {
  if (!element) return [];
  const outer = viewsAround(element.parent);
  return typeof element.type === "string" ? [element, ...outer] : outer;
}

export const moveTo = (state) =>
  act(async () => appStateListeners.forEach((listener) => listener(state)));

export const pressBack = () => emit("hardwareBackPress");

/** iOS takes a swiped screen away before the app hears of it, unless the screen has said not to. */
export async function swipeBack(element) {
  const { props } = viewsAround(element)
    .filter((view) => view.type === "RNSScreen")
    .find((view) => !isFirstOfStack(view));
  const tell = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
  await act(async () => tell({ nativeEvent: { dismissCount: 1 } }));
}

function isFirstOfStack(view) {
  const stack = viewsAround(view).find((outer) => outer.type === "RNSScreenStack");
  return stack.findAllByType("RNSScreen")[0] === view;
}

export function setInsets(insets) {
  const nativeEvent = { insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets } };
  fireEvent(screen.UNSAFE_root.findByType("RNCSafeAreaProvider"), "insetsChange", { nativeEvent });
}

/** Tells each view around the element that it fills the screen. */
export async function layOut(element) {
  const layout = { x: 0, y: 0, width: 400, height: SCREEN_HEIGHT };
  for (const { props } of viewsAround(element))
    await act(async () => props.onLayout?.({ nativeEvent: { layout }, persist() {} }));
}

export const showKeyboard = (height) =>
  emit("keyboardDidShow", { endCoordinates: { screenY: SCREEN_HEIGHT - height, height } });

export const hideKeyboard = () => emit("keyboardDidHide");

/** The most that any view around the element has of `side`, such as "paddingBottom". */
export const clearanceOf = (element, side) =>
  Math.max(
    ...viewsAround(element).map(({ props }) => StyleSheet.flatten(props.style)?.[side] ?? 0),
  );
