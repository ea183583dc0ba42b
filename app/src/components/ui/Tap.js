import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../styles/theme';
import { linkProps } from '../../utils/outside';

/** Anything that can be pressed: large enough for a thumb, and showing the press. A `url` makes it a link. */
export function Tap({ url, style, ...rest }) {
  return (
    <Pressable
      role={url ? 'link' : 'button'}
      style={({ pressed, hovered }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...rest}
      {...(url && linkProps(url))}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  hovered: { opacity: 0.96 },
  pressed: { opacity: 0.6 },
});
