import { PillRow } from '@/components/ui';
import { getDistance } from '@/core/geometry/point';
import { getAnchoredPosition, RECT_ANCHORS, type RectAnchor } from '@/core/geometry/rect-anchors';
import { getPrintableArea } from '@/core/page/paper';
import { useTranslator } from '@/hooks/use-translator';
import type { Point, Size } from '@/types/geometry';

const POSITION_TOLERANCE_MM = 0.1;

interface PositionRowProps {
  label: string;
  /** Null is automatic. */
  position: Point | null;
  blockSize: Size;
  pageSize: Size;
  onChange: (position: Point | null) => void;
}

export function PositionRow({ label, position, blockSize, pageSize, onChange }: PositionRowProps) {
  const { t } = useTranslator();
  const getPosition = (anchor: RectAnchor) =>
    getAnchoredPosition(anchor, blockSize, getPrintableArea(pageSize));
  const findAnchor = (point: Point) =>
    RECT_ANCHORS.find((anchor) => getDistance(getPosition(anchor), point) < POSITION_TOLERANCE_MM);

  return (
    <PillRow
      label={label}
      description={t('layout.positionHint')}
      // A dragged position matches no anchor, so no pill is selected.
      value={position === null ? null : findAnchor(position)}
      options={[
        { value: null, label: t('layout.positions.automatic') },
        ...RECT_ANCHORS.map((value) => ({ value, label: t(`layout.positions.${value}`) })),
      ]}
      onChange={(anchor) => onChange(anchor ? getPosition(anchor) : null)}
    />
  );
}
