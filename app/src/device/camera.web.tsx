import {type CSSProperties, useEffect, useEffectEvent, useRef} from 'react';
import type {CameraProps} from './camera';

const PAUSE_BETWEEN_FRAMES_MS = 120;
const VIDEO = {facingMode: 'environment', width: {ideal: 1280}, height: {ideal: 720}};
const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

async function readCodes(
  video: HTMLVideoElement,
  onCodes: CameraProps['onCodes'],
  signal: AbortSignal,
) {
  const stream = await navigator.mediaDevices.getUserMedia({video: VIDEO});
  const release = () => stream.getTracks().forEach(track => track.stop());
  signal.addEventListener('abort', release);
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    const [{createDecoder}] = await Promise.all([import('./camera-decoder.web'), video.play()]);
    const decode = await createDecoder(video);
    while (stream.active) {
      const codes = await decode();
      signal.throwIfAborted();
      onCodes(codes);
      await new Promise(resolve => setTimeout(resolve, PAUSE_BETWEEN_FRAMES_MS));
    }
    throw new Error('The camera stopped.');
  } finally {
    release();
  }
}

export function Camera({onCodes, onFailure}: CameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onCodes);
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    const unmounted = new AbortController();
    readCodes(video.current!, codes => report(codes), unmounted.signal).catch(
      () => unmounted.signal.aborted || fail(),
    );
    return () => unmounted.abort();
  }, []);
  return <video ref={video} muted playsInline aria-hidden style={FILL} />;
}
