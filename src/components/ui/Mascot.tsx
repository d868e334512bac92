import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

const BODY_COLORS = { body: "#FFC533", wing: "#E8930C", chest: "#FFF0C2" };
const FACE_COLORS = { beak: "#F0612B", eye: "#1B2140", glint: "#FFFFFF", cheek: "#FF9A62" };

export function Mascot({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 -4 100 100">
      <Path d="M22 62L2 44Q0 58 8 66Q4 68 3 70Q14 78 28 76Z" fill={BODY_COLORS.wing} />
      <Path
        d="M58 20Q50 8 42 9Q45 17 52 24ZM64 19Q62 5 54 2Q53 12 58 22Z"
        fill={BODY_COLORS.wing}
      />
      <Path
        d="M16 62Q34 62 39 42Q44 18 65 18Q87 19 88 44Q90 86 52 88Q24 88 16 62Z"
        fill={BODY_COLORS.body}
      />
      <Path d="M87 54Q84 86 52 88Q47 88 43 87Q66 82 68 60Q76 52 87 54Z" fill={BODY_COLORS.chest} />
      <Path d="M28 60Q42 50 58 54Q60 72 45 74Q33 73 28 60Z" fill={BODY_COLORS.wing} />
      <Path d="M86 35L100 37L87 43L97 47L86 49Z" fill={FACE_COLORS.beak} />
      <Circle cx={72} cy={37} r={4.6} fill={FACE_COLORS.eye} />
      <Circle cx={73.6} cy={35.4} r={1.5} fill={FACE_COLORS.glint} />
      <Circle cx={68} cy={48} r={4.5} fill={FACE_COLORS.cheek} opacity={0.7} />
    </Svg>
  );
}
