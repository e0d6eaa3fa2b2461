import { useWindowDimensions } from "react-native";

// Above this, an icon or a tag beside a text leaves it too little room for whole words.
const LARGE_TEXT_SCALE = 1.1;

export const useHasLargeText = () => useWindowDimensions().fontScale > LARGE_TEXT_SCALE;
