import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { usePaints } from './paints';

interface WindowProps {
  x: number;
  y: number;
  isLit?: boolean;
  hasShutters?: boolean;
}

function Window({ x, y, isLit, hasShutters }: WindowProps): ReactElement {
  const { shutter, glass, litGlass, trim } = usePaints();
  return (
    <G transform={`translate(${x} ${y})`}>
      {hasShutters && <Rect x={-23} y={-1} width={46} height={38} rx={1.5} fill={shutter} />}
      <Rect x={-14} y={-2} width={28} height={40} rx={1} fill={trim} />
      <Rect x={-11.5} y={0.5} width={23} height={35} fill={isLit ? litGlass : glass} />
      <Path d="M0 0v36M-12 18h24" stroke={trim} strokeWidth={2} />
    </G>
  );
}

export function Brownstone(): ReactElement {
  const { brick, roof, stone } = usePaints();
  return (
    <>
      <Rect x={62} y={196} width={112} height={180} fill={brick} />
      <Path d="M56 186h124v7l-6 7H62l-6-7z" fill={roof} />
      <Path d="M62 262h112M62 316h112" stroke={stone} strokeWidth={2} opacity={0.6} />
      <Window x={94} y={215} />
      <Window x={142} y={215} isLit />
      <Window x={94} y={271} isLit />
      <Window x={142} y={271} />
      <Window x={142} y={325} />
      <Path d="M80 376v-38a14 14 0 0 1 28 0v38z" fill={roof} />
    </>
  );
}

export function Cottage(): ReactElement {
  const { cottage, roof, trim, litGlass } = usePaints();
  return (
    <>
      <Path d="M428 376v-84l56-50 56 50v84z" fill={cottage} />
      <Path d="M418 296l66-60 66 60-7 7-59-53-59 53z" fill={roof} />
      <Circle cx={484} cy={284} r={9} fill={litGlass} stroke={trim} strokeWidth={3} />
      <Window x={460} y={314} isLit />
      <Rect x={494} y={316} width={26} height={60} fill={roof} stroke={trim} strokeWidth={3} />
    </>
  );
}

const CLAPBOARDS = Array.from({ length: 17 }, (_, row) => `M198 ${222 + row * 9}h204`).join('');

/** The home whose door stands open. */
export function Colonial(): ReactElement {
  const { brick, clapboard, seam, roof, trim, glow, sun, shutter, stone, litGlass } = usePaints();
  return (
    <>
      <Path d="M348 160v-28h-3v-7h28v7h-3v28z" fill={brick} />
      <Rect x={198} y={208} width={204} height={170} fill={clapboard} />
      <Path d={CLAPBOARDS} stroke={seam} />
      <Path d="M182 212l40-60h156l40 60z" fill={roof} />
      <Path
        d="M250 212l50-46 50 46z"
        fill={clapboard}
        stroke={trim}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Rect x={182} y={210} width={236} height={6} rx={1} fill={trim} />
      <Rect x={198} y={216} width={204} height={4} fill={seam} />
      <Circle cx={300} cy={193} r={8} fill={litGlass} stroke={shutter} strokeWidth={2.5} />
      {[234, 300, 366].map((x) => (
        <Window key={x} x={x} y={234} isLit hasShutters />
      ))}
      {[234, 366].map((x) => (
        <Window key={x} x={x} y={306} isLit hasShutters />
      ))}

      <Rect x={272} y={298} width={56} height={76} fill={trim} stroke={seam} />
      <Path d="M264 301l36-19 36 19z" fill={roof} />
      <Rect x={280} y={306} width={40} height={68} fill={glow} />
      <Path d="M304 306v10" stroke={sun} strokeWidth={1.5} />
      <Circle cx={304} cy={319} r={4} fill={trim} />
      <Path d="M280 306l15 7v57l-15 4z" fill={shutter} />
      <Circle cx={292} cy={343} r={1.5} fill={glow} />
      <Path d="M270 374h60v6h7v6h-74v-6h7z" fill={stone} />
    </>
  );
}
