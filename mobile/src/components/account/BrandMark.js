import { BELL_PATHS } from "@chalkbell/shared/brand.js";
import Svg, { Path, Rect } from "react-native-svg";
import { palette } from "../../theme/index.js";

export function BrandMark() {
  return (
    <Svg width={80} height={80} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={28} fill={palette.brand} />
      {BELL_PATHS.map((path) => (
        <Path key={path} d={path} fill={palette.onDark} />
      ))}
    </Svg>
  );
}
