import { useEffect, useRef, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import type { SvgLayout } from './svgLayout';

interface SvgCaptureProps {
  layout: SvgLayout;
  children: ReactElement;
  /** iOS passes no value when it could not encode the PNG. */
  onCapture: (base64: string | undefined) => void;
}

export function SvgCapture({ layout, children, onCapture }: SvgCaptureProps): ReactElement {
  const { viewSize, requestedSize, outputSize } = layout;
  const svgRef = useRef<Svg>(null);

  useEffect(() => {
    // An effect can run before the native view is mounted, and iOS then never calls back.
    const frameId = requestAnimationFrame(() =>
      svgRef.current?.toDataURL(onCapture, requestedSize),
    );
    return () => cancelAnimationFrame(frameId);
  }, [onCapture, requestedSize]);

  return (
    <Svg
      ref={svgRef}
      width={viewSize.width}
      height={viewSize.height}
      viewBox={`0 0 ${outputSize.width} ${outputSize.height}`}
    >
      {children}
    </Svg>
  );
}
