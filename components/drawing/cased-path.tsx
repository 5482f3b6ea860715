import { Path } from 'react-native-svg';

import { CANVAS_COLOURS } from '@/constants/palette';

import { MARK_CASING_WIDTH, MARK_WIDTH } from './view-styles';

interface CasedPathProps {
  data: string;
  /** View points per unit of `data`; the line keeps its width at every zoom. */
  scale: number;
  fill?: string;
  isDashed?: boolean;
}

const DASH_LENGTH = 5;

/** A dark line on a white casing, which is visible on any map. */
export function CasedPath({ data, scale, fill = 'none', isDashed }: CasedPathProps) {
  if (!data) return null;
  return (
    <>
      <Path
        d={data}
        fill="none"
        stroke={CANVAS_COLOURS.casing}
        strokeWidth={MARK_CASING_WIDTH / scale}
        strokeLinejoin="round"
      />
      <Path
        d={data}
        fill={fill}
        stroke={CANVAS_COLOURS.selection}
        strokeWidth={MARK_WIDTH / scale}
        strokeLinejoin="round"
        strokeDasharray={isDashed ? [DASH_LENGTH / scale, DASH_LENGTH / scale] : undefined}
      />
    </>
  );
}
