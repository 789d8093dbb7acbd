import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { moveFrameCorner, type Frame, type FrameCorner } from '@core/offline/selectionFrame';
import { colors } from '@core/tokens';
import { commonStyles } from '@ui/commonStyles';

import { CornerHandle } from './CornerHandle';

const CORNERS: FrameCorner[] = [
  { vertical: 'top', horizontal: 'left' },
  { vertical: 'top', horizontal: 'right' },
  { vertical: 'bottom', horizontal: 'left' },
  { vertical: 'bottom', horizontal: 'right' },
];

interface SelectionFrameProps {
  frame: Frame;
  /** The part of the map that the handles can be dragged in. */
  bounds: Frame;
  mapSize: { width: number; height: number };
  onChange: (frame: Frame) => void;
}

/** Dims the map outside `frame`. Only its handles take touches. */
export function SelectionFrame({
  frame,
  bounds,
  mapSize,
  onChange,
}: SelectionFrameProps): ReactElement {
  const frameAtDragStart = useRef(frame);
  const { width, height } = mapSize;
  const outline = `M${frame.left} ${frame.top}H${frame.right}V${frame.bottom}H${frame.left}Z`;

  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, commonStyles.ignoreTouches]}>
        <Svg width={width} height={height}>
          <Path d={`M0 0H${width}V${height}H0Z${outline}`} fill={colors.scrim} fillRule="evenodd" />
          <Path d={outline} fill="none" stroke={colors.text} strokeWidth={3} />
        </Svg>
      </View>
      {CORNERS.map((corner) => (
        <CornerHandle
          key={`${corner.vertical}-${corner.horizontal}`}
          frame={frame}
          corner={corner}
          onDragStart={() => (frameAtDragStart.current = frame)}
          onDrag={(offset) =>
            onChange(moveFrameCorner(frameAtDragStart.current, corner, offset, bounds))
          }
        />
      ))}
    </>
  );
}
