import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ComponentType,
  type ReactElement,
} from 'react';

import type { CameraPreviewProps } from '@/lib/dependencies';
import type { ImageFile } from '@/lib/domain/image';

import { createCanvasContext, saveCanvasAsJpeg } from './canvas';
import type { PreviewOptions } from './previewOptions';

const MAX_ZOOM_FACTOR = 4;
const CAPTURE_QUALITY = 0.95;

function captureFrame(video: HTMLVideoElement, zoomFactor: number): Promise<ImageFile> {
  const width = Math.round(video.videoWidth / zoomFactor);
  const height = Math.round(video.videoHeight / zoomFactor);
  const context = createCanvasContext({ width, height });
  context.drawImage(video, (width - video.videoWidth) / 2, (height - video.videoHeight) / 2);
  return saveCanvasAsJpeg(context.canvas, CAPTURE_QUALITY);
}

export function createWebcamPreview({
  injectedFaults,
}: PreviewOptions): ComponentType<CameraPreviewProps> {
  async function startStream(video: HTMLVideoElement | null): Promise<MediaStream> {
    if (!video || injectedFaults.includes('camera')) {
      throw new Error('video is null, or injectedFaults includes camera');
    }
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment' },
    });
    video.srcObject = stream;
    return stream;
  }

  return function WebcamPreview({ ref, isInverted, zoom, onReady, onError }): ReactElement {
    const videoRef = useRef<HTMLVideoElement>(null);
    const reportError = useEffectEvent(onError);
    const zoomFactor = MAX_ZOOM_FACTOR ** zoom;

    useEffect(() => {
      const pendingStream = startStream(videoRef.current).catch(() => reportError());
      return () => {
        void pendingStream.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
      };
    }, []);

    useImperativeHandle(ref, () => ({
      capturePhoto: async () => {
        if (!videoRef.current || injectedFaults.includes('capture')) {
          throw new Error('videoRef is empty, or injectedFaults includes capture');
        }
        return captureFrame(videoRef.current, zoomFactor);
      },
    }));

    return (
      <div style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}>
        <video
          ref={videoRef}
          autoPlay
          muted
          playsInline
          onLoadedData={onReady}
          style={{
            width: '100%',
            height: '100%',
            objectFit: 'cover',
            scale: String(zoomFactor),
            filter: isInverted ? 'invert(1)' : 'none',
          }}
        />
      </div>
    );
  };
}
