import { useId, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useColors, useIsWide } from '@/ui/theme';
import { Brownstone, Colonial, Cottage } from './houses';
import { usePaints } from './paints';

interface Place {
  x: number;
  y: number;
  size?: number;
}

const at = ({ x, y, size = 1 }: Place): string => `translate(${x} ${y}) scale(${size})`;

const CLOUD = 'M0 0a11 11 0 0 1 6-21 20 20 0 0 1 38-7 14 14 0 0 1 22 10 9 9 0 0 1 2 18z';
const SHRUB = 'M-26 0a13 13 0 0 1 6-22 16 16 0 0 1 28-4 15 15 0 0 1 18 26z';
const STARS =
  'M40 120h.1M128 70h.1M168 128h.1M232 92h.1M296 48h.1M322 108h.1M392 62h.1M488 84h.1M560 150h.1M150 4h.1M246 -14h.1M352 -30h.1M420 10h.1M492 -8h.1';

function Sky({ top }: { top: number }): ReactElement {
  const { horizon, sun, cloud, star, farHill, nearHill } = usePaints();
  const fade = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.1" stopColor={horizon} stopOpacity={0} />
          <Stop offset="0.8" stopColor={horizon} />
        </LinearGradient>
      </Defs>
      <Rect y={top} width={600} height={380 - top} fill={`url(#${fade})`} />
      <Circle cx={432} cy={124} r={46} fill={sun} opacity={0.16} />
      <Circle cx={432} cy={124} r={30} fill={sun} />
      <Path d={STARS} stroke={star} strokeWidth={2.5} strokeLinecap="round" />
      <Path d={CLOUD} transform={at({ x: 140, y: 122 })} fill={cloud} />
      <Path d={CLOUD} transform={at({ x: 438, y: 160, size: 0.7 })} fill={cloud} />
      <Path d="M0 290q110-60 280-10t320-20v120H0z" fill={farHill} />
      <Path d="M0 320q150 30 320 0t280 6v60H0z" fill={nearHill} />
    </>
  );
}

function Tree(place: Place): ReactElement {
  const { leaf, paleLeaf, bark } = usePaints();
  return (
    <G transform={at(place)}>
      <Path d="M-26-52a28 28 0 0 1-10-52 36 36 0 0 1 72 0 28 28 0 0 1-10 52z" fill={leaf} />
      <Path d="M0-140a36 36 0 0 1 36 36 28 28 0 0 1-10 52H0z" fill={paleLeaf} opacity={0.45} />
      <Path
        d="M0 0v-98M0-62l-18-18M0-74l16-16"
        stroke={bark}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </G>
  );
}

/** A yard sign that points to the door, with the usual balloons. */
function Sign(place: Place): ReactElement {
  const { shutter, trim, coral, glow, roof } = usePaints();
  return (
    <G transform={at(place)} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M20-44q-10-18-12-34M20-44q8-14 12-28M20-44q2-26 2-48" stroke={roof} />
      <Ellipse cx={22} cy={-104} rx={11} ry={13} fill={trim} />
      <Ellipse cx={7} cy={-90} rx={11} ry={13} fill={coral} />
      <Ellipse cx={34} cy={-84} rx={11} ry={13} fill={glow} />
      <Path d="M-16 0v-16M16 0v-16" stroke={trim} strokeWidth={4} />
      <Rect
        x={-25}
        y={-45}
        width={50}
        height={32}
        rx={5}
        fill={shutter}
        stroke={trim}
        strokeWidth={3}
      />
      <Path d="M12-29h-23m8-8l-8 8 8 8" stroke={trim} strokeWidth={3.5} />
    </G>
  );
}

const FRAMINGS = {
  tallPhone: { viewBox: '92 -250 416 700', skyTop: -150 },
  shortPhone: { viewBox: '0 0 600 450', skyTop: 0 },
  desk: { viewBox: '0 -100 600 550', skyTop: -700 },
};
export const TALL_PHONE_RATIO = 1.9;

/** A street with one door open. It fills its parent from the bottom up. */
export function StreetPicture(): ReactElement {
  const { lawn, leaf, paleLeaf, deepLeaf, glow, coral } = usePaints();
  const { ground } = useColors();
  const { width, height } = useWindowDimensions();
  const phone = height / width > TALL_PHONE_RATIO ? 'tallPhone' : 'shortPhone';
  const { viewBox, skyTop } = FRAMINGS[useIsWide() ? 'desk' : phone];
  const spill = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={viewBox}
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={spill} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={glow} stopOpacity={0.85} />
          <Stop offset="1" stopColor={glow} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Sky top={skyTop} />
      <Tree x={22} y={378} />
      <Tree x={576} y={378} size={1.1} />
      <Tree x={432} y={352} size={1.05} />
      <Brownstone />
      <Cottage />
      <Path d="M186 250q-24 60-20 126h42q2-66-22-126z" fill={deepLeaf} />
      <Path d="M0 372h600v44q-300 44-600 0z" fill={lawn} />
      {/* The path is the color of the page, so it leads from the words to the door. */}
      <Path d="M272 386h56l46 64H226z" fill={ground} />
      <Path d="M272 386h56l46 64H226z" fill={`url(#${spill})`} />
      <Colonial />
      <Path d={SHRUB} transform={at({ x: 140, y: 382, size: 0.8 })} fill={leaf} />
      <Path d={SHRUB} transform={at({ x: 206, y: 386 })} fill={leaf} />
      <Path d={SHRUB} transform={at({ x: 240, y: 387, size: 0.75 })} fill={paleLeaf} />
      <Path d={SHRUB} transform={at({ x: 394, y: 385 })} fill={paleLeaf} />
      <Path d={SHRUB} transform={at({ x: 361, y: 387, size: 0.8 })} fill={leaf} />
      <Path
        d="M192 374h.1M204 364h.1M214 375h.1M353 377h.1M362 369h.1"
        stroke={coral}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Sign x={424} y={416} />
    </Svg>
  );
}
