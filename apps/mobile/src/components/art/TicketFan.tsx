import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { BRAND_COVER, COVER_PALETTES, type CoverDesign } from '../../domain/coverArt';
import { fixedColors, FLOATING_SHADOW, layoutStyles, radii } from '../theme';
import { CoverArt } from './CoverArt';

const TICKETS: { design: CoverDesign; left: `${number}%`; top: `${number}%`; rotate: string }[] = [
  {
    design: { palette: COVER_PALETTES[3], pattern: 'sunset', offset: 0 },
    left: '6%',
    top: '12%',
    rotate: '-14deg',
  },
  {
    design: { palette: COVER_PALETTES[1], pattern: 'beams', offset: 0 },
    left: '58%',
    top: '12%',
    rotate: '13deg',
  },
  { design: BRAND_COVER, left: '32%', top: '3%', rotate: '-2deg' },
];

function TicketStub(): ReactNode {
  const stroke = fixedColors.mediaBackground;
  return (
    <View style={styles.stub}>
      <Svg width="100%" height="100%" viewBox="0 0 100 32" preserveAspectRatio="none">
        <Line x1={0} y1={1} x2={100} y2={1} stroke={stroke} strokeOpacity={0.35} strokeDasharray="3 2" />
        <Line
          x1={9}
          y1={17}
          x2={91}
          y2={17}
          stroke={stroke}
          strokeWidth={15}
          strokeDasharray="1 1.5 2.5 1 1 2 1.5 1 0.7 2.2"
        />
      </Svg>
    </View>
  );
}

export function TicketFan({ width }: { width: number }): ReactNode {
  return (
    <View aria-hidden style={{ width, height: width * 0.64 }}>
      {TICKETS.map(({ design, left, top, rotate }) => (
        <View key={design.pattern} style={[styles.ticket, { left, top, transform: [{ rotate }] }]}>
          <View style={layoutStyles.fill}>
            <CoverArt design={design} />
          </View>
          <TicketStub />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: {
    position: 'absolute',
    width: '36%',
    height: '81%',
    borderRadius: radii.image,
    overflow: 'hidden',
    boxShadow: FLOATING_SHADOW,
  },
  stub: { height: '22%', backgroundColor: fixedColors.ticketPaper },
});
