import { palette } from '@lost-pet/common/palette';
import { StyleSheet } from 'react-native';
import { configureFonts, MD3LightTheme } from 'react-native-paper';

export const colors = palette;
export const space = { xs: 4, s: 8, m: 16, l: 24 };
export const radius = { control: 8, card: 12, chip: 16 };
export const sizes = { target: 44, form: 480, content: 800, wide: 900 };
export const shadow = { boxShadow: `0 2px 4px ${palette.shadow}` };

export const HEADING_FONT = 'Jost_600SemiBold';

const heading = (fontSize) => ({ fontFamily: HEADING_FONT, fontSize, color: colors.oliveDark });

export const type = {
  figure: heading(36),
  title: heading(24),
  heading: heading(20),
  section: heading(18),
  name: { fontSize: 16, fontWeight: '600', color: colors.oliveDark },
  label: { fontSize: 16, fontWeight: '500', color: colors.ink },
  body: { fontSize: 16, color: colors.ink },
  detail: { fontSize: 14, color: colors.sage },
  small: { fontSize: 12, fontWeight: '600', color: colors.faint },
};

/** Pairs of text colour and tint, by what they tell the reader. */
export const tones = {
  good: { color: colors.green, backgroundColor: colors.greenTint },
  info: { color: colors.blueDark, backgroundColor: colors.blueTint },
  caution: { color: colors.amber, backgroundColor: colors.amberTint },
  danger: { color: colors.red, backgroundColor: colors.redTint },
  quiet: { color: colors.oliveDark, backgroundColor: colors.stoneTint },
};

export const paperTheme = {
  ...MD3LightTheme,
  roundness: radius.control,
  fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.olive,
    background: colors.white,
    surface: colors.white,
    surfaceVariant: colors.stoneTint,
    onSurface: colors.ink,
    onSurfaceVariant: colors.placeholder,
    outline: colors.inputBorder,
    error: colors.red,
  },
};

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  stack: { gap: space.m },
  tightStack: { gap: space.s },
  lines: { flex: 1, gap: 2 },
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  centred: { textAlign: 'center' },
});
