import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { Size } from '../../src/domain/types';

const STAGE_MARGIN = 56;

export interface DeviceFrameProps {
  url: string;
  size: Size;
  cornerRadius: number;
  onLoad: (appWindow: Window) => void;
}

/** An iframe gives the app the device's window size. It is scaled down to fit the page. */
export function DeviceFrame({ url, size, cornerRadius, onLoad }: DeviceFrameProps): ReactElement {
  const stageRef = useRef<HTMLElement>(null);
  const [stageSize, setStageSize] = useState<Size>({ width: Infinity, height: Infinity });
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => setStageSize(entry.contentRect));
    observer.observe(stageRef.current!);
    return () => observer.disconnect();
  }, []);
  const scale = Math.min(
    1,
    (stageSize.width - STAGE_MARGIN) / size.width,
    (stageSize.height - STAGE_MARGIN) / size.height,
  );
  const frameStyle = { ...size, scale, borderRadius: cornerRadius };
  return (
    <main className="stage" ref={stageRef}>
      <iframe
        title="Pacepin"
        src={url}
        style={frameStyle}
        onLoad={event => onLoad(event.currentTarget.contentWindow!)}
      />
    </main>
  );
}
