import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { CoverDesign, CoverPattern } from '../../domain/coverArt';

// Every pattern draws in a 100 by 100 view box.

function Rings({ palette, offset }: CoverDesign): ReactNode {
  const center = { cx: 50 + offset * 18, cy: 38 };
  return (
    <>
      <Circle {...center} r={66} fill={palette.middle} opacity={0.18} />
      <Circle {...center} r={53} fill={palette.middle} opacity={0.3} />
      <Circle {...center} r={40} fill={palette.middle} opacity={0.45} />
      <Circle {...center} r={27} fill={palette.middle} opacity={0.7} />
      <Circle {...center} r={15} fill={palette.light} />
    </>
  );
}

function Beams({ palette, offset }: CoverDesign): ReactNode {
  const originX = 50 + offset * 20;
  return [-26, 8, 42, 76, 110].map((floorX, index) => (
    <Path
      key={floorX}
      d={`M${originX} -10L${floorX} 100h18z`}
      fill={index % 2 ? palette.light : palette.middle}
      opacity={index % 2 ? 0.85 : 0.7}
    />
  ));
}

function Bars({ palette, offset }: CoverDesign): ReactNode {
  return [0, 1, 2, 3, 4, 5, 6].map((index) => {
    const height = 54 + 26 * Math.sin(index * 1.9 + offset * 4);
    return (
      <Path
        key={index}
        d={`M${11 + index * 13} 105v${-height}`}
        stroke={index % 3 === 1 ? palette.light : palette.middle}
        strokeWidth={10}
        strokeLinecap="round"
      />
    );
  });
}

function Sunset({ palette, offset }: CoverDesign): ReactNode {
  const stripes = [58, 68, 78, 88].map((top, index) => `M0 ${top}h100v${6 - index * 0.6}H0z`);
  return (
    <>
      <Circle cx={50 + offset * 14} cy={48} r={29} fill={palette.light} />
      <Path d="M0 55h100v45H0z" fill={palette.dark} />
      <Path d={stripes.join('')} fill={palette.middle} />
    </>
  );
}

function Waves({ palette, offset }: CoverDesign): ReactNode {
  return [14, 32, 50, 68, 86].map((baseline, index) => (
    <Path
      key={baseline}
      d={`M${-40 + offset * 14} ${baseline}q15 -15 30 0${'t30 0'.repeat(5)}`}
      fill="none"
      stroke={index === 1 ? palette.light : palette.middle}
      strokeWidth={7}
      opacity={Math.min(1, 1.25 - index * 0.22)}
    />
  ));
}

function Discs({ palette, offset }: CoverDesign): ReactNode {
  return (
    <>
      <Circle cx={38} cy={46 - offset * 8} r={30} fill={palette.middle} />
      <Circle cx={65} cy={52 + offset * 10} r={25} fill={palette.light} opacity={0.85} />
    </>
  );
}

export const PATTERN_COMPONENTS: Record<CoverPattern, (design: CoverDesign) => ReactNode> = {
  rings: Rings,
  beams: Beams,
  bars: Bars,
  sunset: Sunset,
  waves: Waves,
  discs: Discs,
};
