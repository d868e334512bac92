import type { ReactElement } from "react";
import Svg, { G, Path } from "react-native-svg";

const ARTWORK_HEIGHT = 76;
const PITCH_LINE_PATH = "M10 54C18 42 24 24 36 24C50 24 52 66 70 66C92 66 110 34 126 10";
const STRESSED_BARS_PATH = "M24 22V54M39 8V68M97 14V62";
const UNSTRESSED_BARS_PATH = "M9 32V44M54 26V50M82 28V48M112 23V53M127 33V43";

interface SectionArtworkProps {
  section: "intonation" | "rhythm";
  color: string;
}

/** A pitch line for Intonation; two groups of syllables with a pause between them for Rhythm. */
export function SectionArtwork({ section, color }: SectionArtworkProps): ReactElement {
  return (
    <Svg aria-hidden width="100%" height={ARTWORK_HEIGHT} viewBox={`0 0 136 ${ARTWORK_HEIGHT}`}>
      <G fill="none" stroke={color} strokeLinecap="round">
        {section === "intonation" ? (
          <>
            <Path d={PITCH_LINE_PATH} strokeWidth={15} strokeOpacity={0.22} />
            <Path d={PITCH_LINE_PATH} strokeWidth={4} />
          </>
        ) : (
          <>
            <Path d={UNSTRESSED_BARS_PATH} strokeWidth={9} strokeOpacity={0.4} />
            <Path d={STRESSED_BARS_PATH} strokeWidth={9} />
          </>
        )}
      </G>
    </Svg>
  );
}
