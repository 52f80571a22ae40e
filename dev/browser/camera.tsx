import type { Camera, ViewfinderProps } from '@wind-band/app/src/ports/camera';
import type { Photo } from '@wind-band/app/src/ports/images';
import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

const FLYER_LINES = ['白波ウインドオーケストラ', '第8回 定期演奏会', '14:00 開演', '白波市民ホール', '入場無料'];

function drawFlyerPhoto(): Photo {
  const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1200 });
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('the canvas has no 2d context');

  context.fillStyle = '#6B5B4B';
  context.fillRect(0, 0, 900, 1200);
  context.fillStyle = '#EAF3F6';
  context.fillRect(80, 80, 740, 1040);
  context.fillStyle = '#17465A';
  context.font = '54px serif';
  context.textAlign = 'center';
  FLYER_LINES.forEach((line, lineIndex) => context.fillText(line, 450, 320 + lineIndex * 150));
  return { uri: canvas.toDataURL('image/jpeg'), width: canvas.width, height: canvas.height };
}

function Viewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
  const [photo] = useState(drawFlyerPhoto);
  useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(photo) }));
  return <Image source={{ uri: photo.uri }} onLoad={onReady} style={StyleSheet.absoluteFill} />;
}

/** A camera that always sees the same flyer. Add `camera=denied` to the preview's URL to deny the permission. */
export function createBrowserCamera(): Camera {
  const permission = new URLSearchParams(location.search).get('camera') === 'denied' ? 'denied' : 'granted';
  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission: () => Promise.resolve(permission),
    openSystemCamera: () => Promise.resolve([drawFlyerPhoto()]),
    Viewfinder,
  };
}
