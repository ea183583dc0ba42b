import { create } from 'qrcode/lib/core/qrcode';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { colors } from '../../styles/theme';

const QUIET_ZONE = 4;

function outlineOf(text) {
  const { size, data } = create(text, { errorCorrectionLevel: 'Q' }).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark
      ? `M${(index % size) + QUIET_ZONE} ${Math.floor(index / size) + QUIET_ZONE}h1v1h-1z`
      : '',
  );
  return { side: size + 2 * QUIET_ZONE, path: squares.join('') };
}

export function QrCode({ text, label }) {
  const { side, path } = useMemo(() => outlineOf(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${side} ${side}`}>
        <Path d={path} fill={colors.black} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { width: 240, height: 240, alignSelf: 'center', backgroundColor: colors.white },
});
