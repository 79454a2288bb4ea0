import { create as createQrSymbol } from 'qrcode';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

/** Scanners need dark modules on a light background with this margin, in either theme. */
const MARGIN_MODULES = 4;

export const QrCode = memo(function QrCode({ link, width }: { link: string; width: number }) {
  const { size, data } = createQrSymbol(link).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark
      ? `M${(index % size) + MARGIN_MODULES} ${Math.floor(index / size) + MARGIN_MODULES}h1v1h-1z`
      : ''
  );
  const side = size + 2 * MARGIN_MODULES;

  return (
    <View accessible role="img" aria-label="QR code of the link to this maze">
      <Svg width={width} height={width} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={2} fill="#FFFFFF" />
        <Path d={squares.join('')} fill="#0F172A" />
      </Svg>
    </View>
  );
});
