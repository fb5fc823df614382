import { screen } from '@testing-library/react-native';
import jsQR from 'jsqr';
import { StyleSheet, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { loadSharp } from '../fakes/lazy-modules';

/** Rasterises the QR code on the screen with its rendered size and colours, and decodes it. */
export async function decodeQrCode(): Promise<string | undefined> {
  const image = await screen.findByRole('img', { name: 'QR code of the link' });
  const { backgroundColor } = StyleSheet.flatten((image.props as ViewProps).style);
  const { width, viewBox } = image.findByType(Svg).props as { width: number; viewBox: string };
  const { d, fill } = image.findByType(Path).props as { d: string; fill: string };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width}" viewBox="${viewBox}">
    <rect width="100%" height="100%" fill="${String(backgroundColor)}"/>
    <path d="${d}" fill="${fill}"/></svg>`;

  const pixels = new Uint8ClampedArray(await loadSharp()(Buffer.from(svg)).raw().toBuffer());
  return jsQR(pixels, width, width, { inversionAttempts: 'dontInvert' })?.data;
}
