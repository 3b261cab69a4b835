import type { ReactNode } from 'react';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';

const LIGHT_COLORS = {
  land: '#ECF0ED',
  park: '#D3E8D3',
  water: '#B9DCF2',
  street: '#FFFFFF',
  highway: '#F8DC9B',
};
const DARK_COLORS = {
  land: '#132335',
  park: '#14352F',
  water: '#123F63',
  street: '#24394F',
  highway: '#5B5234',
};
const TILE = { width: 420, height: 400 };

/** An invented landscape. Every line leaves the tile where it enters, so the tile repeats. */
export function MapBackdrop({ id, isDark }: { id: string; isDark: boolean }): ReactNode {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <Svg aria-hidden width="100%" height="100%">
      <Defs>
        <Pattern id={id} patternUnits="userSpaceOnUse" {...TILE}>
          <Rect {...TILE} fill={colors.land} />
          <Path
            fill={colors.park}
            d="M6 14 98 6 84 62 40 98 4 90Z M282 150 352 132 398 176 366 232 270 214Z M70 282 138 270 150 340 84 356Z"
          />
          <G fill="none" strokeLinejoin="round">
            <Path
              stroke={colors.water}
              strokeWidth={11}
              d="M170 0C170 30 140 50 160 90S225 130 200 185 235 270 205 320 170 370 170 400"
            />
            <Path
              stroke={colors.street}
              strokeWidth={4}
              d="M0 66 230 40 420 66 M0 176 180 160 330 186 420 176 M0 300 240 262 420 300 M60 0 92 190 60 400 M256 0 240 200 256 400 M340 0 312 170 356 310 340 400"
            />
            <Path
              stroke={colors.street}
              strokeWidth={1.5}
              d="M0 232 150 218 420 232 M0 362 260 344 420 362 M20 0 30 220 20 400 M124 0 140 240 124 400 M392 0 380 210 392 400"
            />
            <Path
              stroke={colors.highway}
              strokeWidth={6}
              d="M0 124C90 124 170 92 250 92S360 124 420 124"
            />
          </G>
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
